import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface DeviceSettings {
  appearance: 'system' | 'light' | 'dark';
  isSharedTablet: boolean;
}

export const defaultDeviceSettings: DeviceSettings = {
  appearance: 'system',
  isSharedTablet: false,
};

/** Settings of the device itself, which outlast a sign-out. `App` loads them before the first screen. */
export const useDeviceSettings = create<DeviceSettings>()(
  persist(() => defaultDeviceSettings, {
    name: 'noren/v1/device-settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

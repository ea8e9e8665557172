import * as Device from 'expo-device';
import * as SecureStore from 'expo-secure-store';
import { Appearance, Platform } from 'react-native';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceFiles } from './deviceFiles';
import { devicePhotos } from './devicePhotos';
import { deviceVideos } from './deviceVideos';
import type { PlatformServices } from './PlatformServices';

const SESSION_KEY = 'noren.session';
const keychainOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceServices(apiUrl: string): PlatformServices {
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    deviceName: Device.modelName ?? Platform.OS,
    tokenStorage: {
      read: () => SecureStore.getItemAsync(SESSION_KEY, keychainOptions),
      write: (value) => SecureStore.setItemAsync(SESSION_KEY, value, keychainOptions),
      erase: () => SecureStore.deleteItemAsync(SESSION_KEY, keychainOptions),
    },
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    DateTimePicker: DeviceDateTimePicker,
    files: deviceFiles,
    photos: devicePhotos,
    videos: deviceVideos,
  };
}

/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories run before imports. */
import '@testing-library/react-native/dont-cleanup-after-each';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { defaultDeviceSettings, useDeviceSettings } from '@/services/deviceSettings';
import { setWindowSize } from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('@expo/vector-icons/Feather', () => 'Feather');
jest.mock('expo-video', () => require('./fakeVideoPlayer').expoVideoMock);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `noren:/${path}`,
}));
// Gives FlashList a 400 × 900 viewport of 70 pt rows, since Jest lays nothing out.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 70 }),
}));

configure({ asyncUtilTimeout: 10_000 });

// When a faked clock is restored, the cache persister waits out the difference, which would keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) =>
    (setTimeout(callback, delayMs) as unknown as NodeJS.Timeout).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs) as unknown as NodeJS.Timeout,
  clearInterval: (interval) => clearInterval(interval),
});

beforeEach(async () => {
  useDeviceSettings.setState(defaultDeviceSettings);
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  setWindowSize('phone');
});

// The library's own cleanup first yields to the event loop, where the mounted tree's timers would fire outside `act`.
afterEach(cleanupAsync);

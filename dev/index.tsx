import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '@/App';
import { createDeviceServices } from '@/services/platform/createDeviceServices';
import { createBrowserServices } from './browser/createBrowserServices';

const SERVER_PORT = 3000;

/** On a phone, the server runs on the computer that serves the bundle. */
function getServerUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  return `http://${host}:${SERVER_PORT}`;
}

const services =
  Platform.OS === 'web' ? createBrowserServices(SERVER_PORT) : createDeviceServices(getServerUrl());

registerRootComponent(() => <App services={services} />);

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App } from '@/App';
import { startCrashReporting } from '@/services/crashReporting';
import { createDeviceServices } from '@/services/platform/createDeviceServices';

const { apiUrl, sentryDsn } = Constants.expoConfig?.extra ?? {};
if (typeof apiUrl !== 'string') {
  throw new Error('API_URL must be set when the app is built');
}

startCrashReporting(sentryDsn);
const services = createDeviceServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));

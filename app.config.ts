import type { ExpoConfig } from 'expo/config';

const ACCENT_COLOR = '#2563EB';
const applicationId = process.env.APPLICATION_ID ?? 'app.noren.mobile';
const apiUrl = process.env.API_URL?.replace(/\/+$/, '');
/** Invite and reset links point at the server, so its host opens the app. */
const linkHost = apiUrl?.startsWith('https:') ? new URL(apiUrl).host : undefined;
const cameraPermission =
  'Noren uses the camera when you attach a photo to a hygiene check or a post.';

const config: ExpoConfig = {
  name: 'Noren',
  slug: 'noren',
  scheme: 'noren',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    // The cache holds evaluations, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/invite', '/reset-password'].map((path) => ({
              scheme: 'https',
              host: linkHost,
              path,
            })),
          },
        ]
      : [],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: ACCENT_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Noren opens your library when you attach a photo or upload a training video.',
        cameraPermission,
        microphonePermission: false,
      },
    ],
    'expo-localization',
    'expo-video',
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl, sentryDsn: process.env.SENTRY_DSN },
};

export default config;

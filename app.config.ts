import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const ACCENT_COLOR = '#2563EB';
const applicationId = process.env.APPLICATION_ID ?? 'app.noren.mobile';
const buildNumber = process.env.BUILD_NUMBER ?? '1';
const apiUrl = process.env.API_URL?.replace(/\/+$/, '');
/** Invite and reset links point at the server, so its host opens the app. */
const linkHost = apiUrl?.startsWith('https:') ? new URL(apiUrl).hostname : undefined;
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
    buildNumber,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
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
    // The strings are English, so the layout must not mirror on an Arabic or Hebrew device.
    ['expo-localization', { supportsRTL: false }],
    'expo-video',
    '@react-native-community/datetimepicker',
    // The plugin uploads source maps, and fails the build without a token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: { apiUrl, sentryDsn: process.env.SENTRY_DSN },
};

/** Google Play infers these features from the camera permission, and would hide the app from tablets that lack one. */
const withOptionalCamera: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (manifestConfig) => {
    manifestConfig.modResults.manifest['uses-feature'] = [
      'android.hardware.camera',
      'android.hardware.camera.autofocus',
    ].map((name) => ({ $: { 'android:name': name, 'android:required': 'false' } }));
    return manifestConfig;
  });

export default withOptionalCamera(config);

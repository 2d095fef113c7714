import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

import purposeStrings from './assets/purpose-strings.json';
import packageJson from './package.json';

const APPLICATION_ID = 'com.haulbook.app';
const RELEASE_PROFILES = ['preview', 'production'];

// The project template and the libraries declare these for features that Haulbook does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

function readApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL;
  const profile = process.env.EAS_BUILD_PROFILE ?? 'development';
  // Both systems refuse cleartext HTTP in a release build, so such an app could never sign in.
  if (RELEASE_PROFILES.includes(profile) && !apiUrl?.startsWith('https://')) {
    throw new Error(`The ${profile} profile needs an https:// URL, but API_URL=${apiUrl}`);
  }
  return apiUrl;
}

// expo-task-manager always adds the mode `fetch`, and App Review rejects a mode that the app does not use.
function withoutBackgroundFetch(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
}

export default function buildConfig(): ExpoConfig {
  return withoutBackgroundFetch({
    name: 'Haulbook',
    slug: 'haulbook',
    scheme: 'haulbook',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: { ios: purposeStrings.en }, ja: { ios: purposeStrings.ja } },
    extra: { apiUrl: readApiUrl(), sentryDsn: process.env.SENTRY_DSN },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...purposeStrings.en },
    },
    android: {
      package: APPLICATION_ID,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        backgroundImage: './assets/adaptive-icon-background.png',
        foregroundImage: './assets/adaptive-icon-foreground.png',
        monochromeImage: './assets/adaptive-icon-foreground.png',
      },
    },
    plugins: [
      ['@sentry/react-native/expo', { disableAutoUpload: !process.env.SENTRY_AUTH_TOKEN }],
      [
        'expo-camera',
        { barcodeScannerEnabled: false, microphonePermission: false, recordAudioAndroid: false },
      ],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-localization', { supportedLocales: Object.keys(purposeStrings) }],
      [
        'expo-location',
        {
          androidForegroundServiceIcon: './assets/notification-icon.png',
          isAndroidBackgroundLocationEnabled: true,
          isIosBackgroundLocationEnabled: true,
          locationAlwaysPermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        { color: '#1E42A6', enableRemoteNotifications: false, icon: './assets/notification-icon.png' },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/logo.png',
          imageWidth: 96,
          backgroundColor: '#FFFFFF',
          dark: { backgroundColor: '#14171F' },
        },
      ],
    ],
  });
}

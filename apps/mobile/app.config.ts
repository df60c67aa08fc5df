import type { ExpoConfig } from 'expo/config';

const PAPER = '#F8F2EA';
const NIGHT = '#121C22';
const SAGE = '#27615A';
const APP_ID = process.env.APP_ID ?? 'org.rarecommunity.app';

const config: ExpoConfig = {
  name: 'Rare Community',
  slug: 'rare-community',
  version: '0.1.0',
  scheme: 'rarecommunity',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/mark-light.png', backgroundColor: SAGE },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png', themeColor: PAPER },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/mark.png',
        imageWidth: 220,
        backgroundColor: PAPER,
        dark: { image: './assets/images/mark-light.png', backgroundColor: NIGHT },
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification.png', color: SAGE }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos to add to your post.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    'expo-sqlite',
    './plugins/keep-out-of-backups',
  ],
};

export default config;

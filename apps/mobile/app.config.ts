import type { ExpoConfig } from 'expo/config';

const PAPER = '#F8F2EA';
const NIGHT = '#121C22';
const SAGE = '#27615A';
const APP_ID = process.env.APP_ID || 'org.rarecommunity.app';
/** The stores want a greater number with each upload. */
const BUILD = Number(process.env.APP_BUILD || 1);
if (!Number.isInteger(BUILD) || BUILD < 1) throw new Error('APP_BUILD must be a whole number.');

/** What the system shows about the app, outside its screens. */
const SYSTEM_TEXT = {
  en: { name: 'Rare Community', photos: 'Choose photos to add to your post.' },
  ko: { name: '희귀질환 커뮤니티', photos: '글에 넣을 사진을 고를 때 사용해요.' },
};

/** What the server keeps about a member, in the terms of Apple's privacy manifest. */
const COLLECTED = [
  'Health',
  'SensitiveInfo',
  'EmailAddress',
  'PhoneNumber',
  'UserID',
  'PhotosorVideos',
  'OtherUserContent',
];

const config: ExpoConfig = {
  name: SYSTEM_TEXT.en.name,
  slug: 'rare-community',
  version: '0.1.0',
  scheme: 'rarecommunity',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    Object.entries(SYSTEM_TEXT).map(([language, { name, photos }]) => [
      language,
      {
        ios: { CFBundleDisplayName: name, NSPhotoLibraryUsageDescription: photos },
        android: { app_name: name },
      },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD),
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/mark-light.png', backgroundColor: SAGE },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Photos and files come through the system's pickers, which need neither.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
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
        photosPermission: SYSTEM_TEXT.en.photos,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-background-task',
    'expo-sqlite',
    './plugins/keep-out-of-backups',
  ],
};

export default config;

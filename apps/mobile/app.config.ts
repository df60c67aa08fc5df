import type { ExpoConfig } from 'expo/config';
import LINKED_PATHS from '../../packages/core/src/contract/app-link-paths.json';

const PAPER = '#F8F2EA';
const NIGHT = '#121C22';
const SAGE = '#27615A';
const APP_ID = process.env.APP_ID || 'org.rarecommunity.app';
/** The stores want a greater number with each upload. */
const BUILD = Number(process.env.APP_BUILD || 1);
if (!Number.isInteger(BUILD) || BUILD < 1) throw new Error('APP_BUILD must be a whole number.');

const SERVER = process.env.EXPO_PUBLIC_API_URL ?? '';
/** Links to this host open the app. Both systems check that claim over https, on its usual port. */
const LINK_HOST = /^https:\/\/([^/:]+)\/?$/.exec(SERVER)?.[1];

/** What the system shows about the app, outside its screens. */
const SYSTEM_TEXT = {
  en: {
    name: 'Rare Community',
    photos: 'Choose photos to add to a post or to your own records.',
    camera: 'Photograph a prescription, a result sheet or a symptom for your own records.',
    calendar: 'Add a visit to your calendar.',
  },
  ko: {
    name: '희귀질환 커뮤니티',
    photos: '글이나 내 기록에 넣을 사진을 고를 때 사용해요.',
    camera: '처방전, 검사 결과지, 증상을 찍어 내 기록에 보관할 때 사용해요.',
    calendar: '진료 일정을 캘린더에 추가할 때 사용해요.',
  },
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
    Object.entries(SYSTEM_TEXT).map(([language, { name, photos, camera, calendar }]) => [
      language,
      {
        ios: {
          CFBundleDisplayName: name,
          NSPhotoLibraryUsageDescription: photos,
          NSCameraUsageDescription: camera,
          NSCalendarsUsageDescription: calendar,
          NSCalendarsWriteOnlyAccessUsageDescription: calendar,
        },
        android: { app_name: name },
      },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD),
    supportsTablet: true,
    associatedDomains: LINK_HOST ? [`applinks:${LINK_HOST}`] : undefined,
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
    intentFilters: LINK_HOST
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINKED_PATHS.map((pathPrefix) => ({
              scheme: 'https',
              host: LINK_HOST,
              pathPrefix,
            })),
          },
        ]
      : undefined,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Photos and files come through the system's pickers, which need neither.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // A visit goes to the calendar app's own form.
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png', themeColor: PAPER },
  plugins: [
    // Plugins change a file in the reverse of this order, so this one has the last word.
    './plugins/without-push',
    // An app built with Xcode 27 does not start without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
        cameraPermission: SYSTEM_TEXT.en.camera,
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: SYSTEM_TEXT.en.calendar,
        writeOnlyCalendarPermission: SYSTEM_TEXT.en.calendar,
        remindersPermission: false,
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

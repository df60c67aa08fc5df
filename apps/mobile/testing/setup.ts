import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// Hermes lacks these, so the app and its libraries are tested without them.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale']) {
  delete Intl[name];
}
for (const name of ['toSorted', 'toReversed', 'toSpliced']) delete Array.prototype[name];

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => require('./sqlite').openTestSqlite(),
}));
jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();
  return {
    getItemSync: (key) => values.get(key) ?? null,
    setItemSync: (key, value) => values.set(key, value),
    removeItemSync: (key) => values.delete(key),
    getAllKeysSync: () => [...values.keys()],
  };
});
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void values.delete(key)),
  };
});
jest.mock('expo-notifications', () => require('./phone-notifications').notifications);
jest.mock('expo-task-manager', () => require('./phone-notifications').taskManager);
jest.mock('expo-background-task', () => require('./phone-notifications').backgroundTask);
jest.mock('expo-intent-launcher', () => require('./phone-notifications').intentLauncher);
jest.mock('expo-calendar/legacy', () => require('./phone-notifications').calendar);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: jest.fn(() => [{ timeZone: 'Asia/Seoul' }]),
}));
jest.mock('@expo/vector-icons/createIconSet', () => () => () => null);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(2000),
    measureFirstChildLayout: size(2000),
    measureItemLayout: size(100),
  };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

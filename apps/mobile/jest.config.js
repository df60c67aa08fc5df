const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'markdown-it',
  'get-east-asian-width',
  'nanoid',
];

/** Every test runs as an iPhone and as an Android phone would resolve and run it. */
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  moduleNameMapper: { '\\.(otf|ttf|woff2)$': '<rootDir>/testing/asset.js' },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };

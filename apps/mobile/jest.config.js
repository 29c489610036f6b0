/** Packages that are published as ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@backpackapp-io',
  '@expo',
  '@formatjs',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
];

const SHARED_OPTIONS = {
  resolver: 'react-native-worklets/jest/resolver',
  testEnvironment: '<rootDir>/../../test/native/environment.cjs',
  globalSetup: '<rootDir>/../../test/native/global-setup.cjs',
  roots: ['<rootDir>/src'],
  setupFiles: [
    '@rnmapbox/maps/setup-jest',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/../../test/native/setup.js',
    '<rootDir>/../../test/native/modules/install.js',
  ],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

module.exports = {
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'iOS',
      preset: 'jest-expo',
      testPathIgnorePatterns: ['\\.android\\.test\\.'],
    },
    { ...SHARED_OPTIONS, preset: 'jest-expo/android', testMatch: ['**/*.android.test.tsx'] },
  ],
  maxWorkers: 2,
  testTimeout: 180_000,
};

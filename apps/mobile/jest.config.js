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

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testEnvironment: '<rootDir>/../../test/native/environment.cjs',
  globalSetup: '<rootDir>/../../test/native/global-setup.cjs',
  roots: ['<rootDir>/src'],
  setupFiles: [
    '@rnmapbox/maps/setup-jest',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/../../test/native/setup.js',
  ],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  maxWorkers: 2,
  testTimeout: 120_000,
};

const ES_MODULE_PACKAGES = [
  '@gorhom',
  '@mswjs',
  '@open-draft',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lodash-es',
  'msw',
  'react-native',
  'react-redux',
  'rettime',
  'until-async',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.{test,perf-test}.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  testTimeout: 60_000,
};

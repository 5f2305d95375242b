const NATIVE_TEST_PATTERN = '(\\.test\\.jsx|/src/(hooks|services/native)/.*\\.test\\.js)$';
// These packages ship only ES modules.
const ES_MODULE_PACKAGES = '@kayahr|uuid';
// These resolve to ES modules, Flow or TypeScript under React Native's export conditions.
const NATIVE_SOURCE_PACKAGES =
  'react-native|@react-native|@react-navigation|@shopify/flash-list|immer|react-redux|d3-';

const COMMON_OPTIONS = {
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: [
    '<rootDir>/dev/polyfillIdleCallback.js',
    '<rootDir>/dev/testing/failOnConsoleOutput.js',
  ],
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    // React Native's preset loads its mocks for each test file, so plain logic runs without it.
    {
      ...COMMON_OPTIONS,
      displayName: 'logic',
      testPathIgnorePatterns: [NATIVE_TEST_PATTERN],
      transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES})`],
    },
    {
      ...COMMON_OPTIONS,
      displayName: 'native',
      testRegex: NATIVE_TEST_PATTERN,
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      // The preset transforms neither of these extensions.
      transform: {'\\.(jsx|mjs)$': 'babel-jest'},
      transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES}|${NATIVE_SOURCE_PACKAGES})`],
    },
  ],
};

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  // The preset transforms neither of these extensions, nor these ES module packages.
  transform: {'\\.(jsx|mjs)$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify/flash-list|@reduxjs|@kayahr|immer|react-redux|react-error-boundary|uuid|d3-))',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/failOnConsoleOutput.js'],
  testTimeout: 60000,
};

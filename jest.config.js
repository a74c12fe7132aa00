module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|standard-navigation|react-error-boundary|uuid))',
  ],
  // The first render compiles React Native.
  testTimeout: 180000,
};

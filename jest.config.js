const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// A zone with daylight saving time, for the date tests.
process.env.TZ = 'America/New_York';

const sharedOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The source, as in Metro. The worklets plugin does not recognize gestures in the CommonJS build.
    '^react-native-gesture-handler/(ReanimatedSwipeable)$':
      'react-native-gesture-handler/src/components/$1',
  },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
  // uuid ships only ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(uuid|'),
  ),
};

module.exports = {
  // The first test of a run also transforms the app.
  testTimeout: 120_000,
  projects: [
    { ...sharedOptions, preset: 'jest-expo/ios', testMatch: ['**/*.test.{js,jsx}'] },
    // The code that can differ by platform: screens and device adapters.
    {
      ...sharedOptions,
      preset: 'jest-expo/android',
      testMatch: ['**/*.test.jsx', '**/device/*.test.js'],
    },
  ],
};

const preset = require('@react-native/jest-preset');

function buildPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {...preset.haste, defaultPlatform: platform},
    testMatch,
    testPathIgnorePatterns: ['<rootDir>/src/domain/'],
    fakeTimers: {enableGlobally: true},
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupLibraryMocks.ts'],
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
      'node_modules/(?!(.*react-native.*|@react-navigation|@reduxjs|react-redux|immer|uuid)/)',
    ],
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'domain',
      testMatch: ['<rootDir>/src/domain/**/*.test.ts'],
      transformIgnorePatterns: ['node_modules/(?!uuid/)'],
    },
    {displayName: 'scripts', testMatch: ['<rootDir>/scripts/**/*.test.ts']},
    buildPlatformProject('ios', [
      '<rootDir>/src/**/*.test.{ts,tsx}',
      '<rootDir>/test/acceptance/**/*.test.tsx',
    ]),
    buildPlatformProject('android', [
      '<rootDir>/test/{acceptance,android}/**/*.test.tsx',
    ]),
  ],
};

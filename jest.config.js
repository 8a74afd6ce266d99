const preset = require('@react-native/jest-preset');

function buildNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupGarbageCollection.ts'],
    transformIgnorePatterns: ['node_modules/(?!uuid/)'],
  };
}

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
    buildNodeProject('domain', ['<rootDir>/src/domain/**/*.test.ts']),
    buildPlatformProject('ios', [
      '<rootDir>/src/**/*.test.{ts,tsx}',
      '<rootDir>/test/acceptance/**/*.test.tsx',
    ]),
    buildPlatformProject('android', [
      '<rootDir>/test/{acceptance,android}/**/*.test.tsx',
    ]),
    buildNodeProject('scripts', ['<rootDir>/scripts/**/*.test.ts']),
  ],
};

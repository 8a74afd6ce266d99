module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
  globalSetup: '<rootDir>/test/browser/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/browser/support/globalTeardown.ts',
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
  testTimeout: 180000,
  maxWorkers: 2,
};

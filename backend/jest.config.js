module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/backend', '<rootDir>/test/contract'],
  testMatch: ['**/*.test.ts'],
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
  testTimeout: 60000,
  // Each worker's backends hold up to 20 of PostgreSQL's default 100 connections.
  maxWorkers: 3,
};

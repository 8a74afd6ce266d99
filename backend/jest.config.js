module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/backend', '<rootDir>/test/contract'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 60000,
  // Each worker's backends hold up to 20 of PostgreSQL's default 100 connections.
  maxWorkers: 3,
};

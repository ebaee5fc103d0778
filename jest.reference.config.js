module.exports = {
  ...require('./jest.integration.config'),
  testMatch: ['**/__tests__/reference/**/*.test.ts'],
  testTimeout: 600_000,
  globalSetup: '<rootDir>/__tests__/support/jest/startReferenceStack.ts',
};

process.env.TZ = 'Europe/Oslo';

module.exports = {
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/__tests__/(contract|integration)/**/*.test.ts'],
  testTimeout: 60_000,
  globals: {BACKEND: 'django'},
  globalSetup: '<rootDir>/__tests__/support/jest/startStack.ts',
  globalTeardown: '<rootDir>/__tests__/support/jest/stopStack.ts',
};

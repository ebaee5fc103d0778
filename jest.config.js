// Local times in tests are those of the app's users, wherever the tests run.
process.env.TZ = 'Europe/Oslo';

// These packages publish ES modules, JSX or Flow for React Native.
const TRANSFORMED_PACKAGES = [
  '[^/]*react-native',
  '@[^/]+/react-native',
  '@react-navigation',
  '@reduxjs',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'standard-navigation',
];

const SQL_RECORDER = '<rootDir>/__tests__/support/jest/recordSql.ts';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/__tests__'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/(device|integration|reference)/'],
      setupFilesAfterEnv: [SQL_RECORDER],
      globals: {BACKEND: 'fake'},
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/__tests__'],
      testMatch: ['**/*.test.tsx', '**/__tests__/device/**/*.test.ts'],
      resolver: '<rootDir>/__tests__/support/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        SQL_RECORDER,
        '<rootDir>/__tests__/support/jest/setUpReactNative.ts',
      ],
      transformIgnorePatterns: [
        `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ],
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
    },
  ],
};

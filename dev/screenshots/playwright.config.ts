import {defineConfig} from '@playwright/test';
import {BASE_CONFIG} from '../browser/baseConfig';

export default defineConfig(BASE_CONFIG, {
  testMatch: '*.scenarios.ts',
  globalTeardown: './buildContactSheets.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 600_000,
});

import {defineConfig} from '@playwright/test';
import {BASE_CONFIG} from '../../dev/browser/baseConfig';

export default defineConfig(BASE_CONFIG, {
  testMatch: '*.spec.ts',
  outputDir: '../../test-results/e2e',
});

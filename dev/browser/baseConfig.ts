import type {PlaywrightTestConfig} from '@playwright/test';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {LARGE_PHONE} from '../preview/phoneSizes';

// The headless shell has no browser UI to render, so it uses less CPU.
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Without a result, Playwright uses the browser from `playwright install`. */
function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name)),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
  ],
};

export const BASE_CONFIG: PlaywrightTestConfig = {
  globalSetup: require.resolve('./startBrowserStack'),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  forbidOnly: Boolean(process.env.CI),
  use: {
    actionTimeout: 20_000,
    launchOptions: LAUNCH_OPTIONS,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/Oslo',
    viewport: LARGE_PHONE,
  },
};

import {defineConfig} from '@playwright/test';

import {machineChromium} from './support/chromium';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  globalSetup: './support/chromium.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    // Not the villages' own zone, so that a slip to the device's clock shows.
    timezoneId: 'America/New_York',
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: machineChromium()},
  },
});

import {defineConfig} from '@playwright/test';

import journeys from '../../e2e/playwright.config';

export default defineConfig(journeys, {
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: '../../e2e/support/chromium.ts',
  use: {screenshot: 'off'},
});

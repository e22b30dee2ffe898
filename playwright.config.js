import { defineConfig } from '@playwright/test';
import { APP_ORIGIN, LAUNCH_OPTIONS } from './tests/e2e/support/browser.js';

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: '.local/e2e-results',
  globalSetup: './tests/e2e/support/startStack.js',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 25_000 },
  use: {
    baseURL: APP_ORIGIN,
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from Japan, so that any use of the phone's own zone shows.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
  },
});

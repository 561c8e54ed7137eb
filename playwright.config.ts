import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '@dev/node/chromium';
import { TEST_TIME_ZONE } from '@dev/node/test-time';

export default defineConfig({
  // Set DAWNLINE_SPECS to run untracked specs, such as screenshots, with the same fixtures.
  testDir: process.env.DAWNLINE_SPECS ?? 'test/browser',
  globalSetup: './test/support/browser/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TEST_TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});

import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '@dev/node/chromium';
import { TEST_TIME_ZONE } from '@dev/node/test-time';

/** Allows for a whole first sync on a busy machine. */
const WAIT_TIMEOUT_MS = 60_000;

export default defineConfig({
  // Set DAWNLINE_SPECS to run untracked specs, such as screenshots, with the same fixtures.
  testDir: process.env.DAWNLINE_SPECS ?? 'test/browser',
  globalSetup: './test/support/browser/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Each worker keeps more than one core busy, with Chromium and the stand-in.
  workers: '75%',
  timeout: 3 * WAIT_TIMEOUT_MS,
  expect: { timeout: WAIT_TIMEOUT_MS },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TEST_TIME_ZONE,
    // Without a GPU, a running spinner doubles the CPU time of a sync.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: WAIT_TIMEOUT_MS,
    screenshot: 'only-on-failure',
  },
});

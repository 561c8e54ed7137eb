import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  globalSetup: '../support/browser/global-setup.ts',
  use: { deviceScaleFactor: 2 },
});

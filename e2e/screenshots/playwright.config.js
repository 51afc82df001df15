import { defineConfig } from '@playwright/test';

import testConfig from '../playwright.config.js';

export default defineConfig(testConfig, {
  testDir: '.',
  globalSetup: '../support/global-setup.ts',
});

import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/automation/chromium';
import { PHONE_VIEWPORTS } from './scripts/automation/previewPage';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORTS.regular,
    locale: 'en-CA',
    timezoneId: 'America/Toronto',
    actionTimeout: 20_000,
  },
});

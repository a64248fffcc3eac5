import { defineConfig } from '@playwright/test';

import type { Options } from './e2e/support/fixtures';
import { getLaunchOptions } from './scripts/automation/chromium';
import { PHONE_VIEWPORTS } from './scripts/automation/previewPage';

export default defineConfig<Options>({
  testDir: 'e2e',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: true,
  // One more than CI's cores, because a journey spends much of its time waiting for clips.
  workers: 3,
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    locale: 'en-CA',
    timezoneId: 'America/Toronto',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'regular', use: { viewport: PHONE_VIEWPORTS.regular } },
    {
      name: 'large-text',
      grep: /@large-text/,
      use: { viewport: PHONE_VIEWPORTS.small, fontScale: 2 },
    },
  ],
});

import { test as base, expect } from '@playwright/test';

import { startPackServer, type PackServer } from '../../dev/packServer';
import { openApp, type AppSetup } from '../../scripts/automation/previewPage';
import { startPreviewServer } from '../../scripts/automation/previewServer';
import { auditScreen } from './audit';
import { installPageProbes, seedMathRandom } from './pageProbes';

export const PLAYBACK_RATE = 4;
/** A positive integer. `E2E_SEED` selects other questions and other random taps. */
export const SEED = Number(process.env.E2E_SEED ?? 1);

/** The app's clock starts at noon on 10 March 2027 in Toronto, whatever the real date. */
const START_TIMESTAMP = Date.parse('2027-03-10T12:00:00-05:00');
const DAY_MS = 24 * 60 * 60 * 1000;

export type Options = { fontScale: number };

type Fixtures = {
  packServer: PackServer;
  /** Requests to any other origin are blocked, and fail the test. */
  allowedOrigins: Set<string>;
  /** Console errors, uncaught errors and crash reports. Any entry fails the test. */
  pageErrors: string[];
  launchApp(setup?: AppSetup): Promise<void>;
  /** Checks the accessibility of the current screen; `name` identifies it in a failure. */
  audit(name: string): Promise<void>;
};

export const test = base.extend<Options & Fixtures, { previewUrl: string }>({
  fontScale: [1, { option: true }],

  previewUrl: [
    async ({}, provide) => {
      if (process.env.PREVIEW_URL) return provide(process.env.PREVIEW_URL);
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  async packServer({}, provide) {
    const server = await startPackServer({ port: 0 });
    await provide(server);
    await server.close();
  },

  allowedOrigins: [
    async ({ context, previewUrl }, provide) => {
      const origins = new Set([new URL(previewUrl).origin]);
      const blockedUrls: string[] = [];
      await context.route(
        (url) => !origins.has(url.origin),
        (route) => {
          blockedUrls.push(route.request().url());
          return route.abort();
        },
      );
      // No socket is connected. Metro's own, for hot reload under PREVIEW_URL, is not a failure.
      await context.routeWebSocket(/.*/, (socket) => {
        if (new URL(socket.url()).host !== new URL(previewUrl).host) blockedUrls.push(socket.url());
      });
      await provide(origins);
      expect(blockedUrls, 'requests to a blocked origin').toEqual([]);
    },
    { auto: true },
  ],

  pageErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const text = message.text();
        const isCrashReport = text.startsWith('Crash report') && !text.includes('Simulated');
        if (message.type() === 'error' || isCrashReport) errors.push(text);
      });
      await provide(errors);
      expect(errors, 'page errors').toEqual([]);
    },
    { auto: true },
  ],

  async launchApp({ page, previewUrl, packServer, fontScale }, provide) {
    await page.addInitScript(installPageProbes);
    await page.addInitScript(seedMathRandom, SEED);
    const url = new URL(previewUrl);
    url.searchParams.set('manifestUrl', packServer.manifestUrl);
    await provide((setup = {}) => {
      const dayOffset = (START_TIMESTAMP - Date.now()) / DAY_MS;
      const settings = { dayOffset, fontScale, playbackRate: PLAYBACK_RATE, ...setup.settings };
      return openApp(page, url.href, { ...setup, settings });
    });
  },

  async audit({ page, fontScale }, provide) {
    // The markup and the colours do not depend on the text size, so axe runs at one size.
    await provide((name) => auditScreen(page, name, { shouldRunAxe: fontScale === 1 }));
  },
});

export { expect };

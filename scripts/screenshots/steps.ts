import type { Page } from '@playwright/test';

import type { PackServer } from '../../dev/packServer';
import type { PackServerFault } from '../../dev/packServer/control';
import type { PreviewSettings } from '../../dev/previewSettings';
import {
  answerQuestion,
  getControl,
  restartApp,
  updateSettings,
  type AppSetup,
} from '../automation/previewPage';

export type StepContext = {
  page: Page;
  packServer: PackServer;
  captureState(stateName: string, maxPageCount: number): Promise<void>;
};

export type Step = (context: StepContext) => Promise<unknown> | void;

/** One launch of the app. Steps address controls by testID, so they run in any language. */
export type Scene = { name: string; setup?: AppSetup; steps: Step[] };

/** The highest playback rate that Chromium accepts. At rate 0 a clip never ends. */
export const MAX_PLAYBACK_RATE = 16;

/** Captures the current state, and up to `maxPageCount - 1` further pages if it scrolls. */
export function captureScreen(stateName: string, maxPageCount = 1): Step {
  return ({ captureState }) => captureState(stateName, maxPageCount);
}

export function tapTestIds(...testIds: string[]): Step {
  return async ({ page }) => {
    for (const testId of testIds) await getControl(page, testId).click();
  };
}

export function tapFirst(testId: string | RegExp): Step {
  return ({ page }) => page.getByTestId(testId).filter({ visible: true }).first().click();
}

export function typeText(testId: string, text: string): Step {
  return ({ page }) => getControl(page, testId).fill(text);
}

export function waitForControl(testId: string | RegExp): Step {
  return ({ page }) => getControl(page, testId).waitFor();
}

export function simulateSettings(changes: Partial<PreviewSettings>): Step {
  return ({ page }) => updateSettings(page, changes);
}

/** Applies `changes` while the app is in the background, and returns it to the foreground. */
export function simulateInBackground(changes: Partial<PreviewSettings>): Step {
  return async ({ page }) => {
    await updateSettings(page, { ...changes, isForeground: false });
    await updateSettings(page, { isForeground: true });
  };
}

export function setPackFault(fault: PackServerFault | null): Step {
  return ({ packServer }) => packServer.setFault(fault);
}

/** Answers `itemCount` items, the first `missCount` of them wrongly, and taps `testIds` after each. */
export function answerItems(itemCount: number, missCount: number, ...testIds: string[]): Step {
  return async (context) => {
    for (let itemIndex = 0; itemIndex < itemCount; itemIndex += 1) {
      await answerQuestion(context.page, itemIndex >= missCount);
      await tapTestIds(...testIds)(context);
    }
  };
}

/** Keeps a timed state on screen: later timers of `minDelayMs` or more never fire. */
export function suspendTimers(minDelayMs: number): Step {
  return ({ page }) =>
    page.evaluate((limitMs) => {
      const startTimer = window.setTimeout.bind(window);
      window.setTimeout = ((handler: TimerHandler, delayMs = 0) =>
        delayMs >= limitMs ? 0 : startTimer(handler, delayMs)) as typeof window.setTimeout;
    }, minDelayMs);
}

export function markAllPhrasesKnown(): Step {
  return async ({ page }) => {
    await page.evaluate(() => window.preview!.markAllPhrasesKnown());
    await restartApp(page);
  };
}

/** Makes the next session throw while it renders. */
export function breakUuidGeneration(): Step {
  return ({ page }) =>
    page.evaluate(() => {
      Object.assign(crypto, { randomUUID: undefined });
    });
}

import type { Locator, Page } from '@playwright/test';

import type {} from '../../dev/previewApi';
import type { PreviewSettings } from '../../dev/previewSettings';
import { getWording } from '../../src/data/content';
import type { Clip } from '../../src/domain/clip';
import type { Profile } from '../../src/domain/profile';

export const PHONE_VIEWPORTS = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

export type AppSetup = {
  /** Fields of an onboarded profile; null is a fresh install. */
  profile?: Partial<Profile> | null;
  settings?: Partial<PreviewSettings>;
  /** Stores demo progress with this many attempts. */
  attemptCount?: number;
};

export async function waitForFirstScreen(page: Page): Promise<void> {
  await page.waitForFunction(() => performance.getEntriesByName('splash-hidden').length > 0);
}

export async function openApp(page: Page, url: string, setup: AppSetup = {}): Promise<void> {
  const { profile = {}, settings = {}, attemptCount } = setup;
  const storedValues = {
    previewSettings: JSON.stringify({ state: settings, version: 0 }),
    ...(profile && {
      profile: JSON.stringify({ onboarded: true, meaningLanguage: 'pa', ...profile }),
    }),
  };
  await page.addInitScript((values) => {
    if (localStorage.length === 0) Object.assign(localStorage, values);
  }, storedValues);
  await page.goto(url);
  await waitForFirstScreen(page);

  if (attemptCount !== undefined) {
    await page.evaluate((count) => window.preview!.writeDemoProgress(count), attemptCount);
    await restartApp(page);
  }
}

export async function restartApp(page: Page): Promise<void> {
  await page.evaluate(() => window.preview!.flushDatabase());
  await page.reload();
  await waitForFirstScreen(page);
}

export async function updateSettings(page: Page, changes: Partial<PreviewSettings>): Promise<void> {
  await page.evaluate((values) => window.preview!.updateSettings(values), changes);
}

/** Covered screens stay in the document, so this takes the last visible match. */
export function getControl(page: Page, testId: string | RegExp): Locator {
  return page.getByTestId(testId).filter({ visible: true }).last();
}

export async function tapControls(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await getControl(page, testId).click();
}

export function getLastClip(page: Page): Promise<Clip> {
  return page.evaluate(
    () => (performance.getEntriesByName('clip-requested').at(-1) as PerformanceMark).detail as Clip,
  );
}

/** Waits for the choices, and returns the right one for the last clip or a wrong one. */
export async function findChoice(page: Page, isCorrect: boolean): Promise<Locator> {
  await page.locator('[data-testid^="choice-"]:not([disabled])').first().waitFor();
  const { meaning } = getWording((await getLastClip(page)).phraseId);
  return getControl(
    page,
    isCorrect ? `choice-${meaning.id}` : new RegExp(`^choice-(?!${meaning.id}$)`),
  );
}

export async function answerQuestion(page: Page, isCorrect = true): Promise<void> {
  await (await findChoice(page, isCorrect)).click();
}

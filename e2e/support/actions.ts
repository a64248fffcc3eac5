import { expect, type Locator, type Page } from '@playwright/test';

import {
  answerQuestion,
  getControl,
  getLastClip,
  tapControls,
} from '../../scripts/automation/previewPage';
import type { Clip } from '../../src/domain/clip';

/** At this rate a clip starts and never ends, which keeps a session in its `presenting` state. */
export const SUSPENDED_PLAYBACK_RATE = 0;

/** Finds text on the top screen; covered screens and other tabs stay in the document. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true })
    .first();
}

export function getMarkDetails<Detail>(page: Page, name: string): Promise<Detail[]> {
  return page.evaluate(
    (markName) =>
      performance.getEntriesByName(markName).map((mark) => (mark as PerformanceMark).detail),
    name,
  );
}

/** Waits until the last requested clip has played to its end, and returns it. */
export async function waitForClipEnd(page: Page): Promise<Clip> {
  await page.waitForFunction(() => {
    const marks = performance.getEntriesByType('mark') as PerformanceMark[];
    const lastMark = marks.findLast(({ name }) => name.startsWith('clip-'));
    return lastMark?.name === 'clip-ended' && lastMark.detail.outcome === 'finished';
  });
  return getLastClip(page);
}

/** Taps `control`, and returns the clip that it played to the end. */
export async function playClip(page: Page, control: Locator): Promise<Clip> {
  const countRequests = async () => (await getMarkDetails(page, 'clip-requested')).length;
  const requestCount = await countRequests();
  await control.click();
  await expect.poll(countRequests).toBeGreaterThan(requestCount);
  return waitForClipEnd(page);
}

export async function waitForQuestion(page: Page, position: number): Promise<void> {
  await expect(getText(page, new RegExp(`^${position} / \\d+$`))).toBeVisible();
}

export async function getItemCount(page: Page): Promise<number> {
  const counter = await getText(page, /^\d+ \/ \d+$/).innerText();
  return Number(counter.split('/')[1]);
}

/** Answers the quiz correctly from question `firstPosition` to the result. */
export async function finishQuiz(page: Page, firstPosition: number): Promise<void> {
  const itemCount = await getItemCount(page);
  for (let position = firstPosition; position <= itemCount; position += 1) {
    await waitForQuestion(page, position);
    await answerQuestion(page);
    await tapControls(page, 'next');
  }
  await expect(getControl(page, 'done')).toBeVisible();
}

export async function expectAnnouncement(page: Page, message: string): Promise<void> {
  await expect
    .poll(() => getMarkDetails<string>(page, 'announcement'))
    .toContainEqual(expect.stringContaining(message));
}

export async function expectFocusedHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name })).toBeFocused();
}

/** Timers with a delay of at least `thresholdMs` do not fire until `resumeTimers`. */
export async function suspendTimers(page: Page, thresholdMs = 0): Promise<void> {
  await page.evaluate((value) => (window.probes.timerThresholdMs = value), thresholdMs);
}

export function resumeTimers(page: Page): Promise<void> {
  return suspendTimers(page, Infinity);
}

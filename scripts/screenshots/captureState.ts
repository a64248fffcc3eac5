import path from 'node:path';

import type { Page } from '@playwright/test';

import { PHONE_VIEWPORTS } from '../automation/previewPage';
import { findTextFaults } from './findTextFaults';

export const OUTPUT_DIRECTORY = 'dist/screenshots';
export const COLOR_SCHEMES = ['light', 'dark'] as const;

export type Variants = {
  sizes: (keyof typeof PHONE_VIEWPORTS)[];
  colorSchemes: (typeof COLOR_SCHEMES)[number][];
};

export type Screenshot = { stateId: string; fileName: string; textFaults: string[] };

const TRANSITION_MS = 400;
const RENDER_MS = 120;

/** Scrolls the content under the screen's centre by `pageCount` pages. Returns whether it moved. */
function scrollContent(page: Page, pageCount: number): Promise<boolean> {
  return page.evaluate((count) => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto')
      element = element.parentElement;
    if (!element) return false;
    const initialTop = element.scrollTop;
    element.scrollTop += count * element.clientHeight * 0.9;
    return Math.abs(element.scrollTop - initialTop) > 24;
  }, pageCount);
}

/** An image outside the viewport loads lazily, so it is not awaited. */
function waitForImages(page: Page): Promise<unknown> {
  return page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, bottom } = image.getBoundingClientRect();
      return image.complete || bottom <= 0 || top >= innerHeight;
    }),
  );
}

type Request = Variants & { stateId: string; language: string; maxPageCount: number };

/** Captures the state that `page` shows in every size and colour scheme, without reloading. */
export async function captureState(page: Page, request: Request): Promise<Screenshot[]> {
  const { stateId, language, maxPageCount } = request;
  const screenshots: Screenshot[] = [];
  await page.waitForTimeout(TRANSITION_MS);

  for (const size of request.sizes) {
    await page.setViewportSize(PHONE_VIEWPORTS[size]);
    for (const colorScheme of request.colorSchemes) {
      await page.emulateMedia({ colorScheme });
      for (let pageNumber = 1; pageNumber <= maxPageCount; pageNumber += 1) {
        if (pageNumber > 1 && !(await scrollContent(page, 1))) break;
        await page.waitForTimeout(RENDER_MS);
        await waitForImages(page);
        const fileName = `${stateId}.${language}.${size}.${colorScheme}.${pageNumber}.png`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
        screenshots.push({ stateId, fileName, textFaults: await findTextFaults(page) });
      }
      if (maxPageCount > 1) await scrollContent(page, -maxPageCount);
    }
  }
  return screenshots;
}

import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { findAnimatedElements, findOverflowingTexts, findSmallControls } from './pageProbes';

// A heading on a phone has no level, so the app sets none; only a web page needs a first level.
const PAGE_ONLY_RULES = ['page-has-heading-one'];
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

async function findViolations(builder: AxeBuilder): Promise<string[]> {
  // The legacy mode skips a second page that only cross-origin frames need.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

function createAxeBuilder(page: Page): AxeBuilder {
  return new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
}

async function waitForStableScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await expect
    .poll(() => page.evaluate(findAnimatedElements), `${name}: running animations`)
    .toEqual([]);
}

async function setColorScheme(page: Page, name: string, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await waitForStableScreen(page, name);
}

/** Checks motion, target sizes, text overflow and axe. The context must have reduced motion. */
export function auditScreen(page: Page, name: string, options: { shouldRunAxe: boolean }) {
  const expectNone = (findings: string[], description: string) =>
    expect.soft(findings, `${name}: ${description}`).toEqual([]);

  return test.step(`audit ${name}`, async () => {
    await waitForStableScreen(page, name);
    expectNone(await page.evaluate(() => window.probes.startedAnimations.splice(0)), 'animations');
    expectNone(await page.evaluate(findSmallControls), 'controls under 48x48');
    expectNone(await page.evaluate(findOverflowingTexts), 'overflowing texts');

    const directory = process.env.SCREENSHOT_DIRECTORY;
    if (directory) {
      await page.screenshot({ path: join(directory, test.info().project.name, `${name}.png`) });
    }
    if (!options.shouldRunAxe) return;

    expectNone(
      await findViolations(createAxeBuilder(page).disableRules(PAGE_ONLY_RULES)),
      'axe, light',
    );
    // The dark theme changes only colours.
    await setColorScheme(page, name, 'dark');
    expectNone(await findViolations(createAxeBuilder(page).withRules(COLOR_RULES)), 'axe, dark');
    await setColorScheme(page, name, 'light');
  });
}

import { tapControls } from '../scripts/automation/previewPage';
import { expect, test } from './support/fixtures';
import {
  findAnimatedElements,
  findOverflowingTexts,
  findSmallControls,
} from './support/pageProbes';

// The journeys assert that the audit finds nothing; these tests show that it can find something.

test('the audit detects a small control and an overflowing text', async ({ page, launchApp }) => {
  await launchApp();
  await page.addStyleTag({
    content: '[data-testid=tab-home] { flex: none; min-width: 0; width: 20px; }',
  });
  expect(await page.evaluate(findSmallControls)).toEqual([expect.stringMatching(/^tab-home: 20x/)]);
  expect(await page.evaluate(findOverflowingTexts)).toEqual(['Home']);
});

test.describe('without reduced motion', () => {
  test.use({ reducedMotion: 'no-preference' });

  test('the audit detects CSS and JavaScript animations', async ({ page, launchApp }) => {
    await launchApp();
    await tapControls(page, 'tab-practise', 'practise-drill', 'start-drill');
    await expect.poll(() => page.evaluate(() => window.probes.startedAnimations)).not.toEqual([]);
    await expect.poll(() => page.evaluate(findAnimatedElements)).not.toEqual([]);
  });
});

test('the dark colour scheme applies without a restart', async ({ page, launchApp }) => {
  await launchApp();
  const tabBar = page.getByRole('tablist');
  await expect(tabBar).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(tabBar).not.toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

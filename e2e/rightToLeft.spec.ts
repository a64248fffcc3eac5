import type { Page } from '@playwright/test';

import { answerQuestion, getControl, tapControls } from '../scripts/automation/previewPage';
import arabic from '../src/i18n/locales/ar/common.json';
import { finishQuiz, playClip } from './support/actions';
import { expect, test } from './support/fixtures';

async function getControlX(page: Page, testId: string): Promise<number> {
  return (await getControl(page, testId).boundingBox())!.x;
}

test(
  'choosing Arabic mirrors the interface, and English phrases stay left to right',
  { tag: '@large-text' },
  async ({ page, launchApp, audit }) => {
    await launchApp({ profile: null });
    await tapControls(page, 'confirm-level', 'confirm-test-language', 'language-ar', 'use-for-app');
    await audit('arabic-onboarding');
    await tapControls(page, 'finish-onboarding');

    await expect(getControl(page, 'tab-home')).toHaveText(arabic.tabs.home);
    expect(await getControlX(page, 'tab-home')).toBeGreaterThan(
      await getControlX(page, 'tab-settings'),
    );
    await audit('arabic-home');

    await playClip(page, getControl(page, 'quick-quiz'));
    expect(await getControlX(page, 'exit')).toBeGreaterThan(page.viewportSize()!.width / 2);
    await answerQuestion(page, false);
    await audit('arabic-quiz');
    await tapControls(page, 'next');
    await finishQuiz(page, 2);
    await audit('arabic-result');

    await tapControls(page, 'done', 'tab-learn', 'section-turns');
    const phraseText = page
      .getByTestId(/^phrase-/)
      .first()
      .locator('[dir=auto]');
    await expect(phraseText).toHaveCSS('direction', 'ltr');
    await audit('arabic-section');
    for (const tab of ['progress', 'settings']) {
      await tapControls(page, `tab-${tab}`);
      await audit(`arabic-${tab}`);
    }
  },
);

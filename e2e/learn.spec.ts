import {
  getControl,
  PHONE_VIEWPORTS,
  tapControls,
  updateSettings,
} from '../scripts/automation/previewPage';
import { REPEAT_REQUEST_PHRASE_ID } from '../src/data/content';
import {
  expectAnnouncement,
  getText,
  playClip,
  resumeTimers,
  suspendTimers,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.describe('Learn', { tag: '@large-text' }, () => {
  test.beforeEach(async ({ page, launchApp }) => {
    await launchApp();
    await tapControls(page, 'tab-learn');
  });

  test('a phrase found by search is played, starred and marked as known', async ({
    page,
    audit,
  }) => {
    await expect(getControl(page, 'section-turns')).toBeVisible();
    await expect(getControl(page, 'section-highway')).toBeHidden();
    await audit('learn');

    await getControl(page, 'search').fill('zzzz');
    await expect(getControl(page, 'section-turns')).toBeHidden();
    await audit('search-empty');
    await getControl(page, 'search').fill('left lights');
    await expect(getControl(page, 'result-turn_left_at_lights_1')).toBeVisible();
    await audit('search-results');

    await tapControls(page, 'result-turn_left_at_lights_1');
    const maleSlowButton = page.getByRole('button', { name: /^Male.*slow/i });
    expect(await playClip(page, maleSlowButton)).toEqual({
      phraseId: 'turn_left_at_lights_1',
      language: 'en',
      voice: 'male',
      speed: 'slow',
    });
    await audit('phrase');
    await tapControls(page, 'star', 'mark-known');
    await expect(getControl(page, 'undo-known')).toBeVisible();
    await audit('phrase-known');

    await tapControls(page, 'exit', 'clear-search', 'section-turns');
    await audit('section');
    await tapControls(page, 'filter-starred');
    await expect(page.getByTestId(/^row-/)).toHaveCount(1);
    await expect(getControl(page, 'row-turn_left_at_lights_1')).toBeVisible();
    await audit('section-starred');
    await tapControls(page, 'star');
    await expect(getControl(page, 'show-all')).toBeVisible();
    await audit('section-empty');
  });

  test('a hand signal flips, and the signal quiz gives feedback', async ({ page, audit }) => {
    await tapControls(page, 'hand-signals');
    await page.getByRole('button', { expanded: false }).first().click();
    await expect(page.getByRole('button', { expanded: true })).toHaveCount(1);
    await playClip(page, getControl(page, 'play'));
    await audit('signals');

    await tapControls(page, 'quiz-signals');
    await audit('signal-quiz');
    await getControl(page, /^choice-/).click();
    await expect(getControl(page, 'feedback')).toBeVisible();
    await audit('signal-quiz-feedback');
  });

  test('acceptance 10: speak-and-check scores speech and explains a denied microphone', async ({
    page,
    audit,
  }) => {
    await tapControls(page, 'phrases-you-say');
    await audit('speech-phrases');
    await tapControls(page, REPEAT_REQUEST_PHRASE_ID);
    await audit('speak');

    await updateSettings(page, { transcript: 'could you read' });
    await suspendTimers(page);
    await tapControls(page, 'microphone');
    await expect(getText(page, /^Listening/)).toBeVisible();
    await audit('speak-listening');
    await resumeTimers(page);
    await expectAnnouncement(page, 'Words to practise');
    await audit('speak-retry');

    await updateSettings(page, { transcript: 'could you repeat that please' });
    await tapControls(page, 'microphone');
    await expectAnnouncement(page, 'Understood');
    await audit('speak-passed');

    await updateSettings(page, { speechBehavior: 'denied' });
    await expect(getControl(page, 'open-settings')).toBeVisible();
    await expectAnnouncement(page, 'The microphone is off');
    await audit('speak-denied');

    await updateSettings(page, { speechBehavior: 'unavailable' });
    await expect(getText(page, /^On-device speech recognition is not available/)).toBeVisible();
    await audit('speak-unavailable');
  });

  test('Test day opens a step and the card for the examiner', async ({ page, audit }) => {
    await tapControls(page, 'test-day');
    await audit('test-day');
    const step = getControl(page, /^step-/);
    await step.click();
    await expect(step).toHaveAttribute('aria-expanded', 'true');
    await audit('test-day-step');
    await tapControls(page, 'examiner-card');
    await audit('examiner-card');
  });
});

test.describe('speak-and-check on a short phone', () => {
  test.use({ viewport: PHONE_VIEWPORTS.small });

  test('the phrase stays in view above its score', async ({ page, launchApp }) => {
    await launchApp({ settings: { transcript: 'could you repeat that please' } });
    await tapControls(page, 'tab-learn', 'phrases-you-say', REPEAT_REQUEST_PHRASE_ID, 'microphone');

    await expect(getControl(page, 'speech-score')).toBeInViewport({ ratio: 1 });
    await expect(getText(page, /^Say this$/)).toBeInViewport({ ratio: 1 });
  });
});

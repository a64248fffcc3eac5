import {
  answerQuestion,
  getControl,
  restartApp,
  tapControls,
  updateSettings,
} from '../scripts/automation/previewPage';
import { getWording } from '../src/data/content';
import { getPlainText } from '../src/domain/content';
import {
  expectAnnouncement,
  expectFocusedHeading,
  finishQuiz,
  getText,
  playClip,
  resumeTimers,
  suspendTimers,
  waitForClipEnd,
  waitForQuestion,
} from './support/actions';
import { expect, test } from './support/fixtures';

test(
  'onboarding, a lesson and its quiz are kept over a restart',
  { tag: '@large-text' },
  async ({ page, launchApp, audit }) => {
    await launchApp({ profile: null, settings: { isOffline: true } });

    await test.step('onboarding', async () => {
      await audit('onboarding-level');
      await tapControls(page, 'onboarding-date', 'date-2027-03-20');
      await audit('test-date-sheet');
      await tapControls(page, 'save-date', 'confirm-level');
      await audit('onboarding-test-language');
      await tapControls(page, 'confirm-test-language', 'language-pa');
      await audit('onboarding-meaning-language');
      await tapControls(page, 'finish-onboarding');
      await expect(getControl(page, 'days-left')).toContainText('10');
      await audit('home-first-run');
    });

    await test.step('lesson', async () => {
      await playClip(page, getControl(page, 'continue-learning'));
      await audit('lesson');
      const nextButton = getControl(page, 'next-card');
      while ((await nextButton.innerText()) === 'Next') await playClip(page, nextButton);
      await audit('lesson-last-card');
    });

    await test.step('quiz', async () => {
      const clip = await playClip(page, getControl(page, 'next-card'));
      const phraseText = getText(page, getPlainText(getWording(clip.phraseId).phrase, 'en'));
      await expectFocusedHeading(page, 'What did the examiner say?');
      await expect(phraseText).toBeHidden();
      await audit('quiz-question');

      await answerQuestion(page, false);
      await expectFocusedHeading(page, 'Not quite');
      await expect(phraseText).toBeVisible();
      await audit('quiz-incorrect');

      await playClip(page, getControl(page, 'next'));
      await answerQuestion(page);
      await expectFocusedHeading(page, 'Correct');
      await audit('quiz-correct');

      await tapControls(page, 'next');
      await finishQuiz(page, 3);
      await expectAnnouncement(page, '5 of 6 correct');
      await audit('quiz-result');

      await tapControls(page, 'retry-missed');
      await waitForQuestion(page, 1);
      expect((await waitForClipEnd(page)).phraseId).toBe(clip.phraseId);
      await finishQuiz(page, 1);
      await audit('quiz-result-perfect');
      await tapControls(page, 'done');
    });

    await tapControls(page, 'quick-quiz');
    await finishQuiz(page, 1);
    await restartApp(page);
    await expect(getControl(page, 'days-left')).toContainText('10');
    await expect(getControl(page, 'streak')).toContainText('1 day');
    await expect(getText(page, 'Goal reached')).toBeVisible();
    await audit('home');
  },
);

test(
  'a missing clip, a failed save and a database that cannot open are explained',
  { tag: '@large-text' },
  async ({ page, launchApp, audit }) => {
    await launchApp({ settings: { audioFault: 'missing' } });
    await suspendTimers(page);
    await tapControls(page, 'quick-quiz');
    await expect(page.getByRole('alert')).toHaveText('Recording unavailable');
    await audit('quiz-unplayable');
    await resumeTimers(page);
    await expect(page.getByRole('alert')).toBeHidden();

    await updateSettings(page, { audioFault: 'none', databaseFault: 'write' });
    await playClip(page, getControl(page, 'next'));
    await answerQuestion(page);
    await expect(getText(page, /^Your answers are not saved yet/)).toBeVisible();
    await audit('quiz-save-error');

    await updateSettings(page, { databaseFault: 'open' });
    await restartApp(page);
    await audit('startup-failure');
    await updateSettings(page, { databaseFault: 'none' });
    await tapControls(page, 'retry-startup');
    await expect(getControl(page, 'quick-quiz')).toBeVisible();
  },
);

import {
  getControl,
  restartApp,
  tapControls,
  updateSettings,
} from '../scripts/automation/previewPage';
import { expectAnnouncement, getText } from './support/actions';
import { expect, test } from './support/fixtures';

test(
  'acceptance 11: progress is reviewed, then reset, and the settings are kept',
  { tag: '@large-text' },
  async ({ page, launchApp, audit }) => {
    await launchApp({ attemptCount: 14, settings: { isNotificationDenied: true } });

    await test.step('Progress', async () => {
      await tapControls(page, 'tab-progress');
      await expect(getControl(page, 'current-streak')).not.toContainText('0 days');
      await audit('progress');
      await page.getByTestId('attempt').first().click();
      await expect(getControl(page, 'review-list')).toBeVisible();
      await audit('review');
      await tapControls(page, 'exit');
    });

    await test.step('Settings', async () => {
      await tapControls(page, 'tab-settings');
      await audit('settings');
      await tapControls(page, 'setting-level');
      await audit('level-sheet');
      await tapControls(page, 'level-G');
      for (const name of ['test-language', 'meaning-language', 'interface-language']) {
        await tapControls(page, `setting-${name}`);
        await expect(page.getByRole('dialog').getByRole('radiogroup')).toBeVisible();
        await audit(`${name}-sheet`);
        await tapControls(page, 'close-sheet');
      }
      await tapControls(page, 'setting-about');
      await audit('about');
      await tapControls(page, 'exit');
    });

    await test.step('reminder', async () => {
      await tapControls(page, 'setting-reminder');
      await getControl(page, 'open-system-settings').scrollIntoViewIfNeeded();
      await expect(getControl(page, 'setting-reminder')).not.toBeChecked();
      await audit('reminder-denied');
      await updateSettings(page, { isNotificationDenied: false });
      await expect(getControl(page, 'setting-reminder')).toBeChecked();
      await tapControls(page, 'setting-reminder-time');
      await audit('reminder-time-sheet');
      await tapControls(page, 'save-time');
    });

    await test.step('reset', async () => {
      await tapControls(page, 'setting-reset');
      await audit('reset-sheet');
      await tapControls(page, 'confirm');
      await expectAnnouncement(page, 'progress');
      await audit('reset-done');
    });

    await restartApp(page);
    await tapControls(page, 'tab-progress');
    await expect(getControl(page, 'current-streak')).toContainText('0');
    await expect(getText(page, 'Your results will appear here')).toBeVisible();
    await expect(getControl(page, 'mastery-highway')).toBeVisible();
    await audit('progress-empty');
    await tapControls(page, 'tab-settings');
    await expect(getControl(page, 'setting-reminder')).toBeChecked();
  },
);

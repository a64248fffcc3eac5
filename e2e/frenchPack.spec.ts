import type { Page } from '@playwright/test';

import {
  getControl,
  restartApp,
  tapControls,
  updateSettings,
} from '../scripts/automation/previewPage';
import { expectAnnouncement, getText, playClip, suspendTimers } from './support/actions';
import { expect, test } from './support/fixtures';

const INSTALL_TIMEOUT_MS = 120_000;

async function waitForInstall(page: Page): Promise<void> {
  await expect(getControl(page, 'pack-panel')).toContainText('Ready', {
    timeout: INSTALL_TIMEOUT_MS,
  });
}

async function expectFrenchQuiz(page: Page): Promise<void> {
  await tapControls(page, 'tab-home');
  expect((await playClip(page, getControl(page, 'quick-quiz'))).language).toBe('fr');
  await expect(getControl(page, 'english-audio-banner')).toBeHidden();
  await tapControls(page, 'exit');
}

test('acceptance 9: French is downloaded once, then plays offline', async ({
  page,
  launchApp,
  audit,
  packServer,
  allowedOrigins,
}) => {
  await launchApp({ profile: { testLanguage: 'fr' }, settings: { isOffline: true } });
  expect((await playClip(page, getControl(page, 'quick-quiz'))).language).toBe('en');
  await audit('quiz-english-audio');

  await tapControls(page, 'english-audio-banner', 'pack-download');
  await expect(getText(page, 'Connect once to download')).toBeVisible();
  await expectAnnouncement(page, 'Connect once to download');
  await audit('pack-offline');

  const packOrigin = new URL(packServer.manifestUrl).origin;
  allowedOrigins.add(packOrigin);
  await updateSettings(page, { isOffline: false });
  await tapControls(page, 'pack-download');
  await waitForInstall(page);
  await audit('pack-ready');
  await tapControls(page, 'pack-done', 'exit');

  // The preview's origin stands in for the installed app, so it stays reachable.
  allowedOrigins.delete(packOrigin);
  await updateSettings(page, { isOffline: true });
  await expectFrenchQuiz(page);
  await restartApp(page);
  await expectFrenchQuiz(page);

  await tapControls(page, 'tab-settings', 'pack-delete');
  await audit('pack-delete-sheet');
  await tapControls(page, 'confirm');
  await expect(getControl(page, 'pack-panel')).toContainText('Not downloaded');
});

test('a download resumes after a restart without fetching a finished part again', async ({
  page,
  launchApp,
  audit,
  packServer,
  allowedOrigins,
}) => {
  const getPartPaths = () => packServer.requestPaths.filter((path) => path.endsWith('.zip'));
  allowedOrigins.add(new URL(packServer.manifestUrl).origin);
  packServer.setFault({ kind: 'stall', skipCount: 2 });
  await launchApp({ profile: { testLanguage: 'fr' } });

  // The stall timeout is suspended, so the download is still running at the restart.
  await suspendTimers(page);
  await tapControls(page, 'tab-settings', 'pack-download');
  await expect.poll(() => getPartPaths().length, { timeout: INSTALL_TIMEOUT_MS }).toBe(3);
  await audit('pack-downloading');
  const finishedPaths = getPartPaths().slice(0, 2);

  packServer.setFault(null);
  await restartApp(page);
  await tapControls(page, 'tab-settings');
  await expect(getControl(page, 'pack-panel')).toContainText('Paused');
  await audit('pack-paused');
  await tapControls(page, 'pack-download');
  await waitForInstall(page);

  expect(getPartPaths().filter((path) => finishedPaths.includes(path))).toEqual(finishedPaths);
  await expectFrenchQuiz(page);
});

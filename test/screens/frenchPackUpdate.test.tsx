import { screen } from '@testing-library/react-native';

import { CONTENT_VERSION, getAllPhraseIds, getInstructions } from '../../src/data/content';
import { planLesson } from '../../src/domain/lesson';
import { installPack } from '../../src/services/frenchPack/installPack';
import { openSettings, pressTestId, renderApp } from '../support/renderApp';

// No pack can be older than content version 1.
jest.mock('../../content/bundle.json', () => ({ contentVersion: 2 }));

async function installOlderPack({ packServices }, phraseIds = getAllPhraseIds()) {
  packServices.publishPack(phraseIds, CONTENT_VERSION - 1);
  await installPack(packServices, {
    contentVersion: CONTENT_VERSION - 1,
    phraseIds,
    stallTimeoutMs: 1000,
    signal: new AbortController().signal,
    onProgress: () => {},
    onCheckpoint: () => {},
  });
  packServices.publishPack(getAllPhraseIds(), CONTENT_VERSION);
}

function openSettingsWithOlderPack() {
  return openSettings({ testLanguage: 'fr' }, installOlderPack);
}

test('an older pack offers an update that installs', async () => {
  await openSettingsWithOlderPack();
  expect(screen.getByText('An update is available')).toBeOnTheScreen();
  await pressTestId('pack-update');
  expect(screen.getByText('Ready, with no internet needed')).toBeOnTheScreen();
});

test('French keeps playing after a failed update', async () => {
  const { packServices, audioPlayer } = await openSettingsWithOlderPack();
  packServices.setOffline(true);
  await pressTestId('pack-update');
  expect(screen.getByText('Connect once to download')).toBeOnTheScreen();

  await pressTestId('tab-home');
  await pressTestId('quick-quiz');
  expect(audioPlayer.activeClip.language).toBe('fr');
});

test('a lesson skips the phrases that an older pack lacks', async () => {
  const missingIds = planLesson(getInstructions('G2'), new Map()).quizPhraseIds;
  const installedIds = getAllPhraseIds().filter((id) => !missingIds.includes(id));
  const { audioPlayer } = await renderApp({
    profile: { testLanguage: 'fr' },
    prepareServices: (services) => installOlderPack(services, installedIds),
  });
  await pressTestId('continue-learning');
  while (screen.queryByTestId('next-card')) await pressTestId('next-card');

  expect(screen.getByText('1 / 6')).toBeOnTheScreen();
  expect(audioPlayer.playedClips.filter((clip) => missingIds.includes(clip.phraseId))).toEqual([]);
});

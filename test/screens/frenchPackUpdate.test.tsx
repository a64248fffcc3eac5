import { screen } from '@testing-library/react-native';

import { CONTENT_VERSION, getAllPhraseIds } from '../../src/data/content';
import { installPack } from '../../src/services/frenchPack/installPack';
import { pressTestId, renderApp } from '../support/renderApp';

// No pack can be older than content version 1.
jest.mock('../../content/bundle.json', () => ({ contentVersion: 2 }));

async function installOlderPack({ packServices }) {
  const phraseIds = getAllPhraseIds();
  packServices.publishPack(phraseIds, CONTENT_VERSION - 1);
  await installPack(packServices, {
    contentVersion: CONTENT_VERSION - 1,
    phraseIds,
    stallTimeoutMs: 1000,
    signal: new AbortController().signal,
    onProgress: () => {},
    onCheckpoint: () => {},
  });
  packServices.publishPack(phraseIds, CONTENT_VERSION);
}

async function openSettings() {
  const services = await renderApp({
    profile: { testLanguage: 'fr' },
    prepareServices: installOlderPack,
  });
  await pressTestId('tab-settings');
  return services;
}

test('an older pack offers an update that installs', async () => {
  await openSettings();
  expect(screen.getByText('An update is available')).toBeOnTheScreen();
  await pressTestId('pack-update');
  expect(screen.getByText('Ready, with no internet needed')).toBeOnTheScreen();
});

test('French keeps playing after a failed update', async () => {
  const { packServices, audioPlayer } = await openSettings();
  packServices.setOffline(true);
  await pressTestId('pack-update');
  expect(screen.getByText('Connect once to download')).toBeOnTheScreen();

  await pressTestId('tab-home');
  await pressTestId('quick-quiz');
  expect(audioPlayer.activeClip.language).toBe('fr');
});

import type { DatabaseFile } from '../../src/services/database';
import type { Services } from '../../src/services/services';
import { DEFAULT_PACK_SERVER_PORT } from '../packServer/control';
import { previewSettings } from '../previewSettings';
import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { createBrowserDevice } from './browserDevice';
import { createBrowserDownloader } from './browserDownloader';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserNotifier } from './browserNotifier';
import { createBrowserRecognizer } from './browserRecognizer';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A test that starts its own pack server passes its address as `?manifestUrl=`. */
export function getManifestUrl(): string {
  const override = new URLSearchParams(location.search).get('manifestUrl');
  return override ?? `http://127.0.0.1:${DEFAULT_PACK_SERVER_PORT}/manifest.json`;
}

export function createPreviewServices(databaseFile: DatabaseFile): Services {
  const getSettings = previewSettings.getState;
  const fileStore = createBrowserFileStore({ isStorageLow: () => getSettings().isStorageLow });
  return {
    databaseFile,
    audioPlayer: createBrowserAudioPlayer(fileStore),
    clock: { getTimestamp: () => Date.now() + getSettings().dayOffset * DAY_MS },
    crashReporter: { reportError: (error) => console.warn('Crash report', error) },
    device: createBrowserDevice(),
    keyValueStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    notifier: createBrowserNotifier(),
    recognizer: createBrowserRecognizer(),
    packServices: {
      fileStore,
      downloader: createBrowserDownloader({ fileStore, isOffline: () => getSettings().isOffline }),
      manifestUrl: getManifestUrl(),
    },
  };
}

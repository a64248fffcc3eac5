import { getAllPhraseIds } from '../src/data/content';
import { writePhraseProgress } from '../src/db/phraseProgress';
import { INITIAL_PROGRESS } from '../src/domain/mastery';
import type { Services } from '../src/services/services';
import { writeDemoProgress } from './demoProgress';
import { previewSettings, type PreviewSettings } from './previewSettings';
import type { BrowserDatabaseFile } from './standIns/browserDatabaseFile';

type PreviewApi = ReturnType<typeof createPreviewApi>;

declare global {
  interface Window {
    /** Set once the app has its services. The controls, tests and scripts call it. */
    preview?: PreviewApi;
  }
}

export function createPreviewApi(services: Services, databaseFile: BrowserDatabaseFile) {
  return {
    updateSettings: (changes: Partial<PreviewSettings>) => previewSettings.setState(changes),
    /** The app shows the result after a reload. */
    async writeDemoProgress(attemptCount = 14) {
      writeDemoProgress(databaseFile.open(), services.clock.getTimestamp(), attemptCount);
      await databaseFile.flush();
    },
    /** The app shows the result after a reload. */
    markAllPhrasesKnown() {
      const progress = { ...INITIAL_PROGRESS, isKnown: true };
      for (const phraseId of getAllPhraseIds()) {
        writePhraseProgress(databaseFile.open(), 'en', phraseId, progress);
      }
    },
    flushDatabase: databaseFile.flush,
  };
}

import { migrateDatabase } from '../../src/db/migrations';
import { writePhraseProgress } from '../../src/db/phraseProgress';
import { getWordings } from '../../src/domain/content';
import { INITIAL_PROGRESS } from '../../src/domain/mastery';

/** Stores every English phrase of `meanings` as known. Call it before the launch. */
export function writeKnownPhrases(services, meanings) {
  const database = services.databaseFile.open();
  migrateDatabase(database);
  for (const { phrase } of getWordings(meanings)) {
    writePhraseProgress(database, 'en', phrase.id, { ...INITIAL_PROGRESS, isKnown: true });
  }
}

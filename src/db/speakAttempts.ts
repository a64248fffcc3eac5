import type { SpeakAttempt } from '../domain/attempt';
import type { TestLanguage } from '../domain/languages';
import type { Database } from '../services/database';

export function insertSpeakAttempt(database: Database, attempt: SpeakAttempt): void {
  database.run(
    `INSERT INTO speak_attempt (id, phrase_id, language, spoken_at, transcript, score, is_passed)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      attempt.id,
      attempt.phraseId,
      attempt.language,
      attempt.spokenAt,
      attempt.transcript,
      attempt.score,
      Number(attempt.isPassed),
    ],
  );
}

export function readPassedSpeechPhraseIds(database: Database, language: TestLanguage): string[] {
  return database
    .getRows<{ phraseId: string }>(
      'SELECT DISTINCT phrase_id AS phraseId FROM speak_attempt WHERE language = ? AND is_passed = 1',
      [language],
    )
    .map((row) => row.phraseId);
}

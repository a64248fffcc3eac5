import type { TestLanguage } from '../domain/languages';
import type { PhraseProgress, ProgressMap } from '../domain/mastery';
import type { Database } from '../services/database';
import type { Row } from './row';

export function readProgressMap(database: Database, language: TestLanguage): ProgressMap {
  const rows = database.getRows<Row<PhraseProgress> & { phraseId: string }>(
    `SELECT phrase_id AS phraseId, seen_count AS seenCount, correct_count AS correctCount,
       wrong_count AS wrongCount, is_last_answer_correct AS isLastAnswerCorrect,
       is_known AS isKnown, is_starred AS isStarred, last_seen_at AS lastSeenAt
     FROM phrase_progress WHERE language = ?`,
    [language],
  );
  return new Map(
    rows.map((row) => [
      row.phraseId,
      {
        seenCount: row.seenCount,
        correctCount: row.correctCount,
        wrongCount: row.wrongCount,
        isLastAnswerCorrect: row.isLastAnswerCorrect === 1,
        isKnown: row.isKnown === 1,
        isStarred: row.isStarred === 1,
        lastSeenAt: row.lastSeenAt,
      },
    ]),
  );
}

export function writePhraseProgress(
  database: Database,
  language: TestLanguage,
  phraseId: string,
  progress: PhraseProgress,
): void {
  database.run(
    `INSERT OR REPLACE INTO phrase_progress (language, phrase_id, seen_count, correct_count,
       wrong_count, is_last_answer_correct, is_known, is_starred, last_seen_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      language,
      phraseId,
      progress.seenCount,
      progress.correctCount,
      progress.wrongCount,
      Number(progress.isLastAnswerCorrect),
      Number(progress.isKnown),
      Number(progress.isStarred),
      progress.lastSeenAt,
    ],
  );
}

import type { Attempt, AttemptItem, SessionMode } from '../domain/attempt';
import type { Level } from '../domain/content';
import type { TestLanguage } from '../domain/languages';
import type { Database } from '../services/database';
import type { Row } from './row';

const SELECT_ATTEMPTS = `
  SELECT id, mode, level, language, started_at AS startedAt, finished_at AS finishedAt,
    total_count AS totalCount, correct_count AS correctCount, repeats_used AS repeatsUsed,
    is_passed AS isPassed, is_pictures_only AS isPicturesOnly
  FROM attempt`;

/** `after` is the last attempt of the previous page. */
export type AttemptQuery = { limit: number; mode?: SessionMode; after?: Attempt };

function toAttempt(row: Row<Attempt>): Attempt {
  return {
    ...row,
    isPassed: row.isPassed === null ? null : row.isPassed === 1,
    isPicturesOnly: row.isPicturesOnly === 1,
  };
}

export function writeAttempt(database: Database, attempt: Attempt): void {
  database.run(
    `INSERT INTO attempt (id, mode, level, language, started_at, finished_at, total_count,
       correct_count, repeats_used, is_passed, is_pictures_only)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET finished_at = excluded.finished_at,
       total_count = excluded.total_count, correct_count = excluded.correct_count`,
    [
      attempt.id,
      attempt.mode,
      attempt.level,
      attempt.language,
      attempt.startedAt,
      attempt.finishedAt,
      attempt.totalCount,
      attempt.correctCount,
      attempt.repeatsUsed,
      attempt.isPassed === null ? null : Number(attempt.isPassed),
      Number(attempt.isPicturesOnly),
    ],
  );
}

export function insertAttemptItem(database: Database, attemptId: string, item: AttemptItem): void {
  database.run(
    `INSERT INTO attempt_item (attempt_id, item_index, phrase_id, chosen_id, is_correct, response_ms)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      attemptId,
      item.itemIndex,
      item.phraseId,
      item.chosenId,
      Number(item.isCorrect),
      item.responseMs,
    ],
  );
}

/** Returns one page of finished attempts, newest first. */
export function readFinishedAttempts(database: Database, query: AttemptQuery): Attempt[] {
  const { limit, mode, after } = query;
  return database
    .getRows<Row<Attempt>>(
      `${SELECT_ATTEMPTS}
       WHERE ${mode ? 'mode = ? AND' : ''} finished_at IS NOT NULL AND (finished_at, id) < (?, ?)
       ORDER BY finished_at DESC, id DESC LIMIT ?`,
      [
        ...(mode ? [mode] : []),
        after?.finishedAt ?? Number.MAX_SAFE_INTEGER,
        after?.id ?? '',
        limit,
      ],
    )
    .map(toAttempt);
}

export function readAttemptItems(database: Database, attemptId: string): AttemptItem[] {
  return database
    .getRows<Row<AttemptItem>>(
      `SELECT item_index AS itemIndex, phrase_id AS phraseId, chosen_id AS chosenId,
         is_correct AS isCorrect, response_ms AS responseMs
       FROM attempt_item WHERE attempt_id = ? ORDER BY item_index`,
      [attemptId],
    )
    .map((row) => ({ ...row, isCorrect: row.isCorrect === 1 }));
}

export function readBestFullTest(
  database: Database,
  level: Level,
  language: TestLanguage,
): Attempt | undefined {
  return database
    .getRows<Row<Attempt>>(
      `${SELECT_ATTEMPTS} WHERE mode = 'full' AND level = ? AND language = ?
       ORDER BY correct_count DESC LIMIT 1`,
      [level, language],
    )
    .map(toAttempt)[0];
}

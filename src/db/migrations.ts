import type { Database } from '../services/database';

/** Entry N upgrades `user_version` N to N + 1. Append only: released entries never change. */
const MIGRATIONS = [
  `
  CREATE TABLE phrase_progress (
    language TEXT NOT NULL,
    phrase_id TEXT NOT NULL,
    seen_count INTEGER NOT NULL,
    correct_count INTEGER NOT NULL,
    wrong_count INTEGER NOT NULL,
    is_last_answer_correct INTEGER NOT NULL,
    is_known INTEGER NOT NULL,
    is_starred INTEGER NOT NULL,
    last_seen_at INTEGER,
    PRIMARY KEY (language, phrase_id)
  ) WITHOUT ROWID;

  CREATE TABLE attempt (
    id TEXT PRIMARY KEY,
    mode TEXT NOT NULL,
    level TEXT NOT NULL,
    language TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    finished_at INTEGER,
    total_count INTEGER NOT NULL,
    correct_count INTEGER NOT NULL,
    repeats_used INTEGER NOT NULL,
    is_passed INTEGER,
    is_pictures_only INTEGER NOT NULL
  );
  CREATE INDEX attempt_by_finish ON attempt (finished_at, id);
  CREATE INDEX attempt_by_mode ON attempt (mode, finished_at, id);
  CREATE INDEX attempt_by_score ON attempt (mode, level, language, correct_count);

  CREATE TABLE attempt_item (
    attempt_id TEXT NOT NULL REFERENCES attempt (id),
    item_index INTEGER NOT NULL,
    phrase_id TEXT NOT NULL,
    chosen_id TEXT,
    is_correct INTEGER NOT NULL,
    response_ms INTEGER NOT NULL,
    PRIMARY KEY (attempt_id, item_index)
  ) WITHOUT ROWID;

  CREATE TABLE speak_attempt (
    id TEXT PRIMARY KEY,
    phrase_id TEXT NOT NULL,
    language TEXT NOT NULL,
    spoken_at INTEGER NOT NULL,
    transcript TEXT NOT NULL,
    score REAL NOT NULL,
    is_passed INTEGER NOT NULL
  );

  CREATE TABLE study_day (
    date TEXT PRIMARY KEY,
    items_answered INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE pack (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    bytes_done INTEGER NOT NULL,
    bytes_total INTEGER NOT NULL,
    version INTEGER NOT NULL,
    checksum TEXT NOT NULL
  );
  `,
];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds supported version ${MIGRATIONS.length}`);
    this.name = 'NewerDatabaseError';
  }
}

export function migrateDatabase(database: Database): void {
  const [row] = database.getRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) throw new NewerDatabaseError(storedVersion);

  database.execute('PRAGMA foreign_keys = ON');
  MIGRATIONS.slice(storedVersion).forEach((sql, offset) => {
    database.runTransaction(() => {
      database.execute(sql);
      database.execute(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  });
}

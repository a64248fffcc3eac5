import type { Database } from '../services/database';

/** Deletes everything that the learner has done. The pack record stays. */
export function deleteAllProgress(database: Database): void {
  database.runTransaction(() => {
    database.execute(`
      DELETE FROM attempt_item;
      DELETE FROM attempt;
      DELETE FROM phrase_progress;
      DELETE FROM speak_attempt;
      DELETE FROM study_day;
    `);
  });
}

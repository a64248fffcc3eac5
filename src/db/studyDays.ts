import type { LocalDate } from '../domain/localDate';
import type { StudyDay } from '../domain/streak';
import type { Database } from '../services/database';

export function readStudyDays(database: Database): StudyDay[] {
  return database.getRows<StudyDay>(
    'SELECT date, items_answered AS itemsAnswered FROM study_day ORDER BY date',
  );
}

export function writeStudyDay(database: Database, date: LocalDate, itemsAnswered: number): void {
  database.run('INSERT OR REPLACE INTO study_day (date, items_answered) VALUES (?, ?)', [
    date,
    itemsAnswered,
  ]);
}

import { addDays, toTimestamp, type LocalDate } from './localDate';
import { getItemsAnswered, isGoalMet, type StudyDay } from './streak';

/** iOS keeps at most 64 pending notifications per app. */
export const REMINDER_DAY_COUNT = 30;

/** iOS rejects a trigger whose instant has passed by the time it is registered. */
const MINIMUM_LEAD_TIME_MS = 5000;

/** Returns the first date from `today` on that does not count for the streak yet. */
export function getFirstReminderDate(studyDays: readonly StudyDay[], today: LocalDate): LocalDate {
  let date = today;
  while (isGoalMet(getItemsAnswered(studyDays, date))) date = addDays(date, 1);
  return date;
}

/** Returns the instants of `time` (`HH:mm`, local) on each day from `firstDate`, minus past ones. */
export function getReminderTimestamps(
  { time, firstDate }: { time: string; firstDate: LocalDate },
  currentTimestamp: number,
): number[] {
  return Array.from({ length: REMINDER_DAY_COUNT }, (_, dayIndex) =>
    toTimestamp(addDays(firstDate, dayIndex), time),
  ).filter((timestamp) => timestamp >= currentTimestamp + MINIMUM_LEAD_TIME_MS);
}

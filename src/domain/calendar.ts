import { addDays, parseLocalDate, type LocalDate } from './localDate';

const WEEK_DAY_COUNT = 7;

function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -parseLocalDate(date).day());
}

function listWeeks(firstSunday: LocalDate, weekCount: number): LocalDate[][] {
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: WEEK_DAY_COUNT }, (_, dayIndex) =>
      addDays(firstSunday, weekIndex * WEEK_DAY_COUNT + dayIndex),
    ),
  );
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the six weeks, Sunday first, that cover the month of `date`. */
export function getMonthWeeks(date: LocalDate): LocalDate[][] {
  return listWeeks(getWeekStart(getMonthStart(date)), 6);
}

/** Returns `weekCount` weeks, Sunday first; the last one contains `today`. */
export function getRecentWeeks(today: LocalDate, weekCount: number): LocalDate[][] {
  return listWeeks(addDays(getWeekStart(today), (1 - weekCount) * WEEK_DAY_COUNT), weekCount);
}

import type { LocalDate } from './localDate';

export const DAILY_GOAL_ITEM_COUNT = 10;

const DAY_MS = 24 * 60 * 60 * 1000;

export type StudyDay = { date: LocalDate; itemsAnswered: number };

export type Streak = { currentDayCount: number; bestDayCount: number };

// Date.parse reads YYYY-MM-DD as UTC, and is fast enough for years of study days.
function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function isGoalMet(itemsAnswered: number): boolean {
  return itemsAnswered >= DAILY_GOAL_ITEM_COUNT;
}

export function getItemsAnswered(studyDays: readonly StudyDay[], date: LocalDate): number {
  return studyDays.find((studyDay) => studyDay.date === date)?.itemsAnswered ?? 0;
}

/**
 * The current streak is the run of counted days that reaches `today` or yesterday. After travel
 * to the west it can end on a date later than `today`.
 */
export function calculateStreak(studyDays: readonly StudyDay[], today: LocalDate): Streak {
  const countedDays = new Set(
    studyDays.filter((day) => isGoalMet(day.itemsAnswered)).map((day) => toDayNumber(day.date)),
  );
  const todayNumber = toDayNumber(today);
  let currentDayCount = 0;
  let bestDayCount = 0;

  for (const firstDay of countedDays) {
    if (countedDays.has(firstDay - 1)) continue;
    let lastDay = firstDay;
    while (countedDays.has(lastDay + 1)) lastDay += 1;

    const dayCount = lastDay - firstDay + 1;
    bestDayCount = Math.max(bestDayCount, dayCount);
    if (firstDay <= todayNumber + 1 && lastDay >= todayNumber - 1) {
      currentDayCount = Math.max(currentDayCount, dayCount);
    }
  }
  return { currentDayCount, bestDayCount };
}

import { parseLocalDate } from './localDate';

/** Returns whole calendar days from `today` to `testDate`; negative for a past date. */
export function getDaysUntil(testDate: string, today: string): number {
  return parseLocalDate(testDate).diff(parseLocalDate(today), 'days');
}

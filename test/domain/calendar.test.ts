import fc from 'fast-check';

import { getMonthStart, getMonthWeeks, getRecentWeeks } from '../../src/domain/calendar';
import { addDays, addMonths } from '../../src/domain/localDate';
import { PROPERTY_OPTIONS } from './questionSource';

const localDate = fc.nat(1500).map((dayOffset) => addDays('2027-01-01', dayOffset));

function expectConsecutiveWeeks(weeks: string[][], weekCount: number): void {
  const firstDate = weeks[0]![0]!;
  expect(new Date(firstDate).getUTCDay()).toBe(0);
  expect(weeks.map((week) => week.length)).toEqual(Array(weekCount).fill(7));
  expect(weeks.flat()).toEqual(weeks.flat().map((_, index) => addDays(firstDate, index)));
}

test('getMonthWeeks covers the month with six consecutive weeks from Sunday', () => {
  fc.assert(
    fc.property(localDate, (date) => {
      const weeks = getMonthWeeks(date);

      expectConsecutiveWeeks(weeks, 6);
      expect(weeks[0]).toContain(getMonthStart(date));
      expect(weeks.flat()).toContain(addDays(addMonths(getMonthStart(date), 1), -1));
    }),
    PROPERTY_OPTIONS,
  );
});

test('getRecentWeeks ends with the week of today', () => {
  fc.assert(
    fc.property(localDate, (today) => {
      const weeks = getRecentWeeks(today, 8);

      expectConsecutiveWeeks(weeks, 8);
      expect(weeks.at(-1)).toContain(today);
    }),
    PROPERTY_OPTIONS,
  );
});

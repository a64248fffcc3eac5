import fc from 'fast-check';

import { addDays } from '../../src/domain/localDate';
import { calculateStreak, getItemsAnswered } from '../../src/domain/streak';
import { PROPERTY_OPTIONS } from './questionSource';

function createDays(dates: string[]) {
  return dates.map((date) => ({ date, itemsAnswered: 10 }));
}

test.each<[string, string[], string, number, number]>([
  ['no study days', [], '2027-03-02', 0, 0],
  ['a run that ends today', ['2027-03-01', '2027-03-02'], '2027-03-02', 2, 2],
  ['a run that ended yesterday', ['2027-03-01', '2027-03-02'], '2027-03-03', 2, 2],
  ['a skipped day', ['2027-03-01', '2027-03-02'], '2027-03-04', 0, 2],
  ['a new run', ['2027-03-01', '2027-03-02', '2027-03-04'], '2027-03-04', 1, 2],
  ['the 23-hour day', ['2027-03-13', '2027-03-14', '2027-03-15'], '2027-03-15', 3, 3],
  ['the 25-hour day', ['2027-11-06', '2027-11-07', '2027-11-08'], '2027-11-08', 3, 3],
  ['a leap day', ['2028-02-28', '2028-02-29', '2028-03-01'], '2028-03-01', 3, 3],
  ['a skipped leap day', ['2028-02-28', '2028-03-01'], '2028-03-01', 1, 1],
  ['a new year', ['2027-12-31', '2028-01-01'], '2028-01-01', 2, 2],
  ['travel east into the next date', ['2027-03-01', '2027-03-02'], '2027-03-03', 2, 2],
  ['travel east over a whole date', ['2027-03-01', '2027-03-03'], '2027-03-03', 1, 1],
  ['travel west to the previous date', ['2027-03-01', '2027-03-02'], '2027-03-01', 2, 2],
  ['travel west before the only stored day', ['2027-03-02'], '2027-03-01', 1, 1],
  ['a stored day far in the future', ['2027-03-01', '2030-01-01'], '2027-03-05', 0, 1],
])('calculateStreak with %s', (_name, dates, today, currentDayCount, bestDayCount) => {
  expect(calculateStreak(createDays(dates), today)).toEqual({ currentDayCount, bestDayCount });
});

test('a day with nine answers does not count', () => {
  const studyDays = [...createDays(['2027-03-01']), { date: '2027-03-02', itemsAnswered: 9 }];

  expect(calculateStreak(studyDays, '2027-03-02').currentDayCount).toBe(1);
});

test('the best streak is the longest run, in any order of study days', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(40), { size: 'max', maxLength: 35 }), (dayOffsets) => {
      const studyDays = createDays(dayOffsets.map((offset) => addDays('2028-02-10', offset)));
      const marks = Array.from({ length: 41 }, (_, day) => (dayOffsets.includes(day) ? 'x' : ' '));
      const runLengths = marks
        .join('')
        .split(' ')
        .map((run) => run.length);

      const { currentDayCount, bestDayCount } = calculateStreak(studyDays, '2028-03-21');

      expect(bestDayCount).toBe(Math.max(...runLengths));
      expect(currentDayCount).toBeLessThanOrEqual(bestDayCount);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['2027-03-01', 10],
  ['2027-03-02', 0],
])('getItemsAnswered on %s is %d', (date, expectedCount) => {
  expect(getItemsAnswered(createDays(['2027-03-01']), date)).toBe(expectedCount);
});

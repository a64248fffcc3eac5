import fc from 'fast-check';
import moment from 'moment';
import 'moment/locale/ar';
import 'moment/locale/pa-in';

import { getMonthWeeks } from '../../src/domain/calendar';
import { getDaysUntil } from '../../src/domain/countdown';
import {
  addDays,
  addMonths,
  isLocalDate,
  toLocalDate,
  toTimestamp,
} from '../../src/domain/localDate';
import { PROPERTY_OPTIONS } from './questionSource';

const HOUR_MS = 60 * 60 * 1000;

// jest.config.js sets the time zone to America/Toronto.
describe.each(['en', 'ar', 'pa-in'])('under the global moment locale %s', (locale) => {
  beforeEach(() => {
    expect(moment.locale(locale)).toBe(locale);
  });

  test('the date changes at local midnight', () => {
    const midnight = Date.parse('2027-01-12T00:00:00-05:00');

    expect([midnight - 1, midnight].map(toLocalDate)).toEqual(['2027-01-11', '2027-01-12']);
  });

  test.each([
    ['2027-03-14', 23],
    ['2027-11-07', 25],
  ])('%s lasts %d hours and is one date', (date, hourCount) => {
    const start = toTimestamp(date, '00:00');
    const end = toTimestamp(addDays(date, 1), '00:00');

    expect(end - start).toBe(hourCount * HOUR_MS);
    expect([start, end - 1].map(toLocalDate)).toEqual([date, date]);
    expect(getDaysUntil(addDays(date, 1), date)).toBe(1);
  });

  test('09:00 on the day before the test is 1 day away', () => {
    expect(getDaysUntil('2027-06-15', toLocalDate(Date.parse('2027-06-14T09:00:00-04:00')))).toBe(
      1,
    );
  });

  test('calendar arithmetic includes the leap day', () => {
    expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
    expect(addMonths('2028-01-31', 1)).toBe('2028-02-29');
    expect(getDaysUntil('2028-03-01', '2028-02-28')).toBe(2);
  });

  test('a week starts on Sunday', () => {
    expect(getMonthWeeks('2027-01-11')[0]?.[0]).toBe('2026-12-27');
  });

  test('getDaysUntil inverts addDays, for past and future dates', () => {
    const dayOffset = fc.integer({ min: -1000, max: 1000 });
    fc.assert(
      fc.property(dayOffset, dayOffset, (todayOffset, dayCount) => {
        const today = addDays('2028-01-01', todayOffset);

        expect(getDaysUntil(addDays(today, dayCount), today)).toBe(dayCount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['2027-1-5', false],
    ['2027-01-05T00:00', false],
    ['٢٠٢٧-٠١-٠٥', false],
    ['', false],
  ])('isLocalDate(%j) is %s', (text, isValid) => {
    expect(isLocalDate(text)).toBe(isValid);
  });
});

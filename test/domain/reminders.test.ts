import {
  getFirstReminderDate,
  getReminderTimestamps,
  REMINDER_DAY_COUNT,
} from '../../src/domain/reminders';

function getReminders(time: string, firstDate: string, currentTime: string): string[] {
  return getReminderTimestamps({ time, firstDate }, Date.parse(currentTime)).map((timestamp) =>
    new Date(timestamp).toISOString().slice(0, 16),
  );
}

test('there is one reminder per day from the first date', () => {
  const reminders = getReminders('09:00', '2027-01-11', '2027-01-10T08:00-05:00');

  expect(reminders).toHaveLength(REMINDER_DAY_COUNT);
  expect([reminders[0], reminders.at(-1)]).toEqual(['2027-01-11T14:00', '2027-02-09T14:00']);
});

test.each(['08:59:59', '09:00:00', '15:00:00'])("at %s, today's 09:00 is dropped", (time) => {
  expect(getReminders('09:00', '2027-01-11', `2027-01-11T${time}-05:00`)[0]).toBe(
    '2027-01-12T14:00',
  );
});

test.each([
  ['2027-03-13', ['2027-03-13T14:00', '2027-03-14T13:00']],
  ['2027-11-06', ['2027-11-06T13:00', '2027-11-07T14:00']],
])('the local time is kept across the daylight-saving change after %s', (date, expected) => {
  expect(getReminders('09:00', date, '2027-01-01T00:00Z').slice(0, 2)).toEqual(expected);
});

test('a time that daylight saving skips fires an hour later on that day', () => {
  expect(getReminders('02:30', '2027-03-14', '2027-01-01T00:00Z')[0]).toBe('2027-03-14T07:30');
});

test('a leap day gets a reminder', () => {
  expect(getReminders('09:00', '2028-02-28', '2028-01-01T00:00Z')[1]).toBe('2028-02-29T14:00');
});

test('getFirstReminderDate skips each counted day, also one later than today', () => {
  const studyDays = [
    { date: '2027-01-11', itemsAnswered: 10 },
    { date: '2027-01-12', itemsAnswered: 14 },
    { date: '2027-01-13', itemsAnswered: 9 },
  ];
  expect(getFirstReminderDate(studyDays, '2027-01-11')).toBe('2027-01-13');
});

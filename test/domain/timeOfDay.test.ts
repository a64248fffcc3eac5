import { addMinutes } from '../../src/domain/timeOfDay';

test.each([
  ['19:00', 60, '20:00'],
  ['23:55', 5, '00:00'],
  ['00:30', -60, '23:30'],
])('addMinutes(%s, %i) is %s', (time, minuteCount, expectedTime) => {
  expect(addMinutes(time, minuteCount)).toBe(expectedTime);
});

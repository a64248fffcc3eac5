import { createSystemClock } from '../../src/adapters/systemClock';

test('the clock follows the system time', () => {
  const clock = createSystemClock();
  jest.useFakeTimers({ now: 1234 });

  expect(clock.getTimestamp()).toBe(1234);
});

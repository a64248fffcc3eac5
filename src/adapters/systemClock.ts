import type { Clock } from '../services/clock';

export function createSystemClock(): Clock {
  return { getTimestamp: () => Date.now() };
}

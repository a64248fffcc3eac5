import moment from 'moment';

const TIME_FORMAT = 'HH:mm';

/** Adds `minuteCount` to `time` (`HH:mm`), wrapping at midnight. */
export function addMinutes(time: string, minuteCount: number): string {
  return moment.utc(time, TIME_FORMAT, 'en').add(minuteCount, 'minutes').format(TIME_FORMAT);
}

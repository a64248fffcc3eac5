import moment from 'moment';

/** A calendar date in the device's time zone, as `YYYY-MM-DD` in ASCII digits. */
export type LocalDate = string;

const DATE_FORMAT = 'YYYY-MM-DD';

// Calendar arithmetic runs in UTC, where every day has 24 hours.
export function parseLocalDate(date: LocalDate): moment.Moment {
  return moment.utc(date, DATE_FORMAT, 'en', true);
}

export function isLocalDate(text: string): boolean {
  return parseLocalDate(text).isValid();
}

export function toLocalDate(timestamp: number): LocalDate {
  return moment(timestamp).locale('en').format(DATE_FORMAT);
}

/** Returns the instant of `time` (`HH:mm`) on `date` in the device's time zone. */
export function toTimestamp(date: LocalDate, time: string): number {
  return moment(`${date} ${time}`, `${DATE_FORMAT} HH:mm`, 'en').valueOf();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return parseLocalDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return parseLocalDate(date).add(monthCount, 'months').format(DATE_FORMAT);
}

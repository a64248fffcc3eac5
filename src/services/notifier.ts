import type { LocalDate } from '../domain/localDate';

export type ReminderSchedule = {
  /** Local time as `HH:mm`. */
  time: string;
  firstDate: LocalDate;
  title: string;
  body: string;
  /** The name that Android shows for the notification channel. */
  channelName: string;
};

export interface Notifier {
  requestPermission(channelName: string): Promise<'granted' | 'denied'>;
  /** Reads the permission without prompting. */
  hasPermission(): Promise<boolean>;
  /** Replaces all scheduled reminders with one per day from `firstDate`. */
  schedule(schedule: ReminderSchedule): Promise<void>;
  cancel(): Promise<void>;
}

import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import pLimit from 'p-limit';

import { getReminderTimestamps } from '../domain/reminders';
import type { Clock } from '../services/clock';
import type { Notifier, ReminderSchedule } from '../services/notifier';

const CHANNEL_ID = 'daily_reminder';

/** Creates or renames the Android channel. Does nothing on iOS. */
async function saveChannel(name: string): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

async function hasPermission(): Promise<boolean> {
  // On Android, `granted` stays true when notifications are switched off; `status` does not.
  const { status } = await getPermissionsAsync();
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return status === 'granted' && channel?.importance !== AndroidImportance.NONE;
}

export function createExpoNotifier(clock: Clock): Notifier {
  // Interleaved calls would leave the reminders of two schedules, or reminders after `cancel`.
  const runExclusively = pLimit(1);

  async function replaceReminders(schedule: ReminderSchedule): Promise<void> {
    await saveChannel(schedule.channelName);
    await cancelAllScheduledNotificationsAsync();
    for (const date of getReminderTimestamps(schedule, clock.getTimestamp())) {
      await scheduleNotificationAsync({
        content: { title: schedule.title, body: schedule.body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    }
  }

  return {
    async requestPermission(channelName) {
      await saveChannel(channelName);
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} });
      return (await hasPermission()) ? 'granted' : 'denied';
    },
    hasPermission,
    schedule: (schedule) => runExclusively(() => replaceReminders(schedule)),
    cancel: () => runExclusively(() => cancelAllScheduledNotificationsAsync()),
  };
}

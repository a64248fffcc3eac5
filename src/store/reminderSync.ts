import { shallow } from 'zustand/shallow';

import { getFirstReminderDate } from '../domain/reminders';
import { getTranslator } from '../i18n/i18n';
import type { ReminderSchedule } from '../services/notifier';
import type { AppRuntime } from './appRuntime';

function getChannelName({ profileStore }: AppRuntime): string {
  const t = getTranslator(profileStore.getState().profile.interfaceLanguage);
  return t('settings.reminder.title');
}

/** Returns the schedule that the stores call for; null while the reminder is off. */
function getSchedule(runtime: AppRuntime): ReminderSchedule | null {
  const { reminderOn, reminderTime, interfaceLanguage } = runtime.profileStore.getState().profile;
  if (!reminderOn) return null;
  const t = getTranslator(interfaceLanguage);
  const { studyDays } = runtime.progressStore.getState();
  return {
    time: reminderTime,
    firstDate: getFirstReminderDate(studyDays, runtime.todayStore.getState().today),
    title: t('settings.reminder.notificationTitle'),
    body: t('settings.reminder.notificationBody'),
    channelName: getChannelName(runtime),
  };
}

function reportFailure({ services, reminderStore }: AppRuntime, error: unknown): void {
  services.crashReporter.reportError(error);
  reminderStore.setState({ failure: 'failed' });
}

/** Asks for the permission, and switches the reminder on if it is granted. Never rejects. */
export async function enableReminder(runtime: AppRuntime): Promise<void> {
  try {
    const permission = await runtime.services.notifier.requestPermission(getChannelName(runtime));
    runtime.reminderStore.setState({ failure: permission === 'denied' ? 'denied' : null });
    runtime.profileStore.getState().updateProfile({ reminderOn: permission === 'granted' });
  } catch (error) {
    reportFailure(runtime, error);
  }
}

export function disableReminder({ profileStore, reminderStore }: AppRuntime): void {
  reminderStore.setState({ failure: null });
  profileStore.getState().updateProfile({ reminderOn: false });
}

async function scheduleReminders(runtime: AppRuntime): Promise<void> {
  const { services, profileStore, reminderStore, toastStore } = runtime;
  const hasPermission = await services.notifier.hasPermission();
  // Read after the await, because the stores can change during it.
  const schedule = getSchedule(runtime);
  if (!schedule) return;
  if (hasPermission) {
    reminderStore.setState({ failure: null });
    await services.notifier.schedule(schedule);
  } else {
    reminderStore.setState({ failure: 'denied' });
    profileStore.getState().updateProfile({ reminderOn: false });
    toastStore.getState().showToast('settings.reminder.denied');
  }
}

async function cancelReminders(runtime: AppRuntime): Promise<void> {
  const { services, profileStore, reminderStore } = runtime;
  await services.notifier.cancel();
  // The learner asked for the reminder, and has since allowed notifications in the system settings.
  if (reminderStore.getState().failure === 'denied' && (await services.notifier.hasPermission())) {
    profileStore.getState().updateProfile({ reminderOn: true });
  }
}

/** Makes the scheduled notifications match the stores and the permission. Never rejects. */
export async function syncReminders(runtime: AppRuntime): Promise<void> {
  if (runtime.profileStore.getState().profile.reminderOn) {
    await scheduleReminders(runtime).catch((error: unknown) => reportFailure(runtime, error));
  } else {
    // A failed cancellation is retried on the next return to the foreground.
    await cancelReminders(runtime).catch((error: unknown) =>
      runtime.services.crashReporter.reportError(error),
    );
  }
}

/** Syncs now, in the foreground, and whenever the schedule changes. Returns the stop function. */
export function watchReminders(runtime: AppRuntime): () => void {
  let lastSchedule: ReminderSchedule | null = null;

  function syncSchedule() {
    lastSchedule = getSchedule(runtime);
    void syncReminders(runtime);
  }

  function syncChangedSchedule() {
    if (!shallow(getSchedule(runtime), lastSchedule)) syncSchedule();
  }

  const unsubscribeFunctions = [
    runtime.profileStore.subscribe(syncChangedSchedule),
    runtime.progressStore.subscribe(syncChangedSchedule),
    runtime.todayStore.subscribe(syncChangedSchedule),
    runtime.services.device.subscribeToAppState((isForeground) => {
      if (isForeground) syncSchedule();
    }),
  ];
  syncSchedule();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

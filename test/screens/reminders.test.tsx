import { screen } from '@testing-library/react-native';

import { getTranslator } from '../../src/i18n/i18n';
import {
  openSettings,
  pressElement,
  pressTestId,
  pressText,
  readStoredProfile,
  renderApp,
  returnAfterDays,
} from '../support/renderApp';
import { finishQuiz } from '../support/sessionActions';

const DENIED_MESSAGE = /your phone blocks notifications/;
const FAILED_MESSAGE = /The reminder could not be set/;

async function meetDailyGoal() {
  const services = await renderApp({ profile: { reminderOn: true } });
  await pressTestId('quick-quiz');
  await finishQuiz(services);
  await pressTestId('done');
  return services;
}

async function denyPermission() {
  const services = await openSettings();
  services.notifier.permission = 'denied';
  await pressTestId('setting-reminder');
  return services;
}

test('start-up schedules the reminder without a prompt', async () => {
  const { notifier } = await renderApp({ profile: { reminderOn: true, reminderTime: '08:30' } });
  expect(notifier.activeSchedule).toMatchObject({ time: '08:30', firstDate: '2027-01-11' });
  expect(notifier.requestPermission).not.toHaveBeenCalled();
});

test('the switch schedules and cancels the reminder', async () => {
  const { notifier } = await openSettings();
  await pressTestId('setting-reminder');
  expect(notifier.activeSchedule).toMatchObject({ time: '19:00' });
  await pressTestId('setting-reminder');
  expect(notifier.activeSchedule).toBeNull();
});

test('a time is chosen without typing and rescheduled on Save', async () => {
  const { notifier } = await openSettings({ reminderOn: true });
  await pressTestId('setting-reminder-time');
  await pressText('8:00 AM');
  await pressElement(screen.getByLabelText('One hour later'));
  await pressElement(screen.getByLabelText('5 minutes earlier'));
  expect(notifier.activeSchedule.time).toBe('19:00');
  await pressTestId('save-time');
  expect(notifier.activeSchedule.time).toBe('08:55');
});

test('the notification follows the interface language', async () => {
  const { notifier } = await openSettings({ reminderOn: true });
  await pressTestId('setting-interface-language');
  await pressTestId('language-es');
  expect(notifier.activeSchedule.title).toBe(
    getTranslator('es')('settings.reminder.notificationTitle'),
  );
});

test("only the answer that meets the goal reschedules, and it drops today's reminder", async () => {
  const { notifier } = await meetDailyGoal();
  const firstDates = notifier.schedule.mock.calls.map(([schedule]) => schedule.firstDate);
  expect(firstDates).toEqual(['2027-01-11', '2027-01-12']);
});

test("a reset restores today's reminder", async () => {
  const { notifier } = await meetDailyGoal();
  await pressTestId('tab-settings');
  await pressTestId('setting-reset');
  await pressTestId('confirm');
  expect(notifier.activeSchedule.firstDate).toBe('2027-01-11');
});

test('a later date moves the schedule forward', async () => {
  const services = await renderApp({ profile: { reminderOn: true } });
  await returnAfterDays(services, 3);
  expect(services.notifier.activeSchedule.firstDate).toBe('2027-01-14');
});

test('a denied permission reverts the switch, explains, and opens the system settings', async () => {
  const { device } = await denyPermission();
  expect(screen.getByTestId('setting-reminder')).not.toBeChecked();
  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  await pressTestId('open-system-settings');
  expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('allowing notifications in the system settings switches the reminder on', async () => {
  const services = await denyPermission();
  services.notifier.permission = 'granted';
  await returnAfterDays(services, 0);
  expect(screen.getByTestId('setting-reminder')).toBeChecked();
  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  expect(services.notifier.activeSchedule).not.toBeNull();
});

test('a revoked permission is explained on any tab and switches the reminder off', async () => {
  const services = await renderApp({ profile: { reminderOn: true } });
  services.notifier.permission = 'denied';
  await returnAfterDays(services, 0);
  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  expect(readStoredProfile(services).reminderOn).toBe(false);
  expect(services.notifier.activeSchedule).toBeNull();

  await pressTestId('tab-settings');
  expect(screen.getByTestId('open-system-settings')).toBeOnTheScreen();
});

test('a rejected schedule is explained, and a retry schedules it', async () => {
  const { notifier } = await openSettings({ reminderOn: true }, (services) => {
    services.notifier.schedule.mockRejectedValueOnce(new Error('schedule failed'));
  });
  expect(screen.getByText(FAILED_MESSAGE)).toBeOnTheScreen();
  await pressTestId('retry-reminder');
  expect(notifier.activeSchedule).not.toBeNull();
  expect(screen.queryByText(FAILED_MESSAGE)).toBeNull();
});

test('a rejected permission request is explained and leaves the switch off', async () => {
  const { notifier } = await openSettings();
  notifier.requestPermission.mockRejectedValueOnce(new Error('request failed'));
  await pressTestId('setting-reminder');
  expect(screen.getByText(FAILED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByTestId('setting-reminder')).not.toBeChecked();
});

test('a rejected cancellation is retried in the foreground', async () => {
  const services = await openSettings({ reminderOn: true });
  services.notifier.cancel.mockRejectedValueOnce(new Error('cancel failed'));
  await pressTestId('setting-reminder');
  expect(services.crashReporter.reportError).toHaveBeenCalledTimes(1);
  await returnAfterDays(services, 0);
  expect(services.notifier.activeSchedule).toBeNull();
});

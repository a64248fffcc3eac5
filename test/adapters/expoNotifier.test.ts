import { createExpoNotifier } from '../../src/adapters/expoNotifier';
import { toTimestamp } from '../../src/domain/localDate';
import type { ReminderSchedule } from '../../src/services/notifier';

type NotificationRequest = { content: object; trigger: { date: number; channelId: string } };

const mockTimestamp = toTimestamp('2027-03-01', '12:00');
const mockCreateState = () => ({
  requests: [] as NotificationRequest[],
  channel: null as { id: string; name: string; importance: number } | null,
  status: 'undetermined',
  promptAnswer: 'granted',
  isSchedulingBroken: false,
});
let mockNative = mockCreateState();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  // On Android 13, `granted` ignores the app's notification switch.
  getPermissionsAsync: async () => ({ status: mockNative.status, granted: true }),
  async requestPermissionsAsync() {
    // Android 13 shows no prompt until a channel exists.
    if (mockNative.channel) mockNative.status = mockNative.promptAnswer;
  },
  getNotificationChannelAsync: async () => mockNative.channel,
  async setNotificationChannelAsync(id: string, channel: { name: string; importance: number }) {
    // An app cannot raise the importance of an existing channel.
    const importance = mockNative.channel?.importance ?? channel.importance;
    mockNative.channel = { id, name: channel.name, importance };
  },
  async scheduleNotificationAsync(request: NotificationRequest) {
    if (mockNative.isSchedulingBroken) throw new Error('Failed to schedule');
    if (request.trigger.date <= mockTimestamp) throw new Error('time interval must be positive');
    mockNative.requests.push(request);
  },
  async cancelAllScheduledNotificationsAsync() {
    mockNative.requests = [];
  },
}));

const SCHEDULE: ReminderSchedule = {
  time: '19:00',
  firstDate: '2027-03-01',
  title: 'Time to practise',
  body: 'Five minutes is enough.',
  channelName: 'Daily reminder',
};
const notifier = createExpoNotifier({ getTimestamp: () => mockTimestamp });

beforeEach(() => {
  mockNative = mockCreateState();
});

test.each(['granted', 'denied'])('`requestPermission` returns the answer "%s"', async (answer) => {
  mockNative.promptAnswer = answer;

  expect(await notifier.requestPermission('Daily reminder')).toBe(answer);
});

test('`hasPermission` does not prompt', async () => {
  expect(await notifier.hasPermission()).toBe(false);
  expect(mockNative.status).toBe('undetermined');
});

test('`hasPermission` is true on iOS, which has no channel', async () => {
  mockNative.status = 'granted';

  expect(await notifier.hasPermission()).toBe(true);
});

test('a permission revoked later is noticed', async () => {
  await notifier.requestPermission('Daily reminder');
  mockNative.status = 'denied';

  expect(await notifier.hasPermission()).toBe(false);
});

test('a blocked Android channel counts as denied', async () => {
  mockNative.channel = { id: 'daily_reminder', name: 'Daily reminder', importance: 2 };

  expect(await notifier.requestPermission('Daily reminder')).toBe('denied');
});

test('`schedule` registers 30 dated triggers on its channel', async () => {
  await notifier.schedule(SCHEDULE);

  expect(mockNative.requests).toHaveLength(30);
  expect(mockNative.requests[0]).toMatchObject({
    content: { title: SCHEDULE.title, body: SCHEDULE.body },
    trigger: {
      type: 'date',
      date: toTimestamp('2027-03-01', '19:00'),
      channelId: mockNative.channel?.id,
    },
  });
});

test('a time that has passed today starts tomorrow', async () => {
  await notifier.schedule({ ...SCHEDULE, time: '08:00' });

  expect(mockNative.requests[0]?.trigger.date).toBe(toTimestamp('2027-03-02', '08:00'));
});

test('overlapping schedules leave only the last', async () => {
  await Promise.all([
    notifier.schedule(SCHEDULE),
    notifier.schedule({ ...SCHEDULE, firstDate: '2027-03-02', channelName: 'Rappel' }),
  ]);

  expect(mockNative.requests).toHaveLength(30);
  expect(mockNative.requests[0]?.trigger.date).toBe(toTimestamp('2027-03-02', '19:00'));
  expect(mockNative.channel?.name).toBe('Rappel');
});

test('`cancel` during `schedule` leaves nothing', async () => {
  await Promise.all([notifier.schedule(SCHEDULE), notifier.cancel()]);

  expect(mockNative.requests).toEqual([]);
});

test('a failed `schedule` rejects and does not block the next', async () => {
  mockNative.isSchedulingBroken = true;
  await expect(notifier.schedule(SCHEDULE)).rejects.toThrow('Failed to schedule');
  mockNative.isSchedulingBroken = false;
  await notifier.schedule(SCHEDULE);

  expect(mockNative.requests).toHaveLength(30);
});

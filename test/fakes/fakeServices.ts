import { randomUUID } from 'node:crypto';

import { getAllPhraseIds } from '../../src/data/content';
import { createTestDatabaseFile } from '../support/testDatabase';
import { createFakeAudioPlayer } from './fakeAudioPlayer';
import { createFakePackServices } from './fakePackServices';
import { createFakeRecognizer } from './fakeRecognizer';

/** Monday 11 January 2027, 09:00 in Toronto. */
export const START_TIMESTAMP = Date.parse('2027-01-11T09:00:00-05:00');

function createFakeClock() {
  const clock = { timestamp: START_TIMESTAMP, getTimestamp: () => clock.timestamp };
  return clock;
}

function createFakeDevice() {
  const listeners = new Set();
  const device = {
    languageTags: ['en-CA'],
    awakeLockCount: 0,
    getLanguageTags: () => device.languageTags,
    getAppVersion: () => '1.2.3',
    createUuid: () => randomUUID(),
    playHaptic: jest.fn(),
    keepScreenAwake() {
      device.awakeLockCount += 1;
      return () => void (device.awakeLockCount -= 1);
    },
    moveAccessibilityFocus: jest.fn(),
    openSystemSettings: jest.fn(),
    hideSplashScreen: jest.fn(),
    /** Null while the back button has its default action. */
    backPressHandler: null,
    interceptBackPress(handler) {
      device.backPressHandler = handler;
      return () => void (device.backPressHandler = null);
    },
    subscribeToAppState(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitAppState: (isForeground) => [...listeners].forEach((listener) => listener(isForeground)),
  };
  return device;
}

function createFakeKeyValueStore() {
  const values = new Map();
  return {
    values,
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
  };
}

function createFakeNotifier() {
  const notifier = {
    permission: 'granted',
    /** The schedule in force; null when cancelled. */
    activeSchedule: null,
    requestPermission: jest.fn(async () => notifier.permission),
    hasPermission: async () => notifier.permission === 'granted',
    schedule: jest.fn(async (schedule) => void (notifier.activeSchedule = schedule)),
    cancel: jest.fn(async () => void (notifier.activeSchedule = null)),
  };
  return notifier;
}

export async function createFakeServices({ databaseBytes } = {}) {
  /** Runs before each database write. A test makes it throw to fail the write. */
  const onDatabaseWrite = jest.fn();
  return {
    onDatabaseWrite,
    audioPlayer: createFakeAudioPlayer(),
    clock: createFakeClock(),
    crashReporter: { reportError: jest.fn() },
    databaseFile: await createTestDatabaseFile({
      initialBytes: databaseBytes,
      onBeforeWrite: onDatabaseWrite,
    }),
    device: createFakeDevice(),
    keyValueStore: createFakeKeyValueStore(),
    notifier: createFakeNotifier(),
    packServices: createFakePackServices({ phraseIds: getAllPhraseIds() }),
    recognizer: createFakeRecognizer(),
  };
}

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createSeededRandom } from '../../scripts/content/seededRandom';
import { App } from '../../src/App';
import { PROFILE_KEY } from '../../src/store/profileStore';
import { createFakeServices } from '../fakes/fakeServices';

const DAY_MS = 24 * 60 * 60 * 1000;

const unseededRandom = Math.random;

const ONBOARDED_PROFILE = { onboarded: true, meaningLanguage: 'pa', interfaceLanguage: 'en' };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => {
  jest.useRealTimers();
  Math.random = unseededRandom;
});

/** Lets `durationMs` of timers, and the promises behind them, run. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the app on `services`, as a launch does. */
async function launchApp(services) {
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Launches the app for an onboarded learner; `profile: null` is a fresh install. */
export async function renderApp({ profile = {}, prepareServices = () => {} } = {}) {
  // sql.js names its file with Math.random, so only the questions are seeded.
  Math.random = unseededRandom;
  const services = await createFakeServices();
  Math.random = createSeededRandom(1);
  if (profile) {
    const storedProfile = JSON.stringify({ ...ONBOARDED_PROFILE, ...profile });
    services.keyValueStore.values.set(PROFILE_KEY, storedProfile);
  }
  await prepareServices(services);
  return launchApp(services);
}

export async function openSettings(profile = {}, prepareServices = () => {}) {
  const services = await renderApp({ profile, prepareServices });
  await pressTestId('tab-settings');
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  return launchApp(services);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export const pressTestId = (testId) => pressElement(screen.getByTestId(testId));

export async function pressTestIds(...testIds) {
  for (const testId of testIds) await pressTestId(testId);
}

export const pressText = (text) => pressElement(screen.getByText(text));

export async function endClip(services, outcome = 'finished') {
  await act(async () => services.audioPlayer.endClip(outcome));
  await advanceTime();
}

/** Like the phone's player, the background interrupts a clip. */
export async function setForeground(services, isForeground) {
  await act(async () => {
    if (!isForeground) services.audioPlayer.endClip('interrupted');
    services.device.emitAppState(isForeground);
  });
}

export async function returnAfterDays(services, dayCount) {
  await setForeground(services, false);
  services.clock.timestamp += dayCount * DAY_MS;
  await setForeground(services, true);
}

export function readRows(services, sql) {
  return services.databaseFile.open().getRows(sql);
}

export function readStoredProfile(services) {
  return JSON.parse(services.keyValueStore.values.get(PROFILE_KEY));
}

/** Fails every database write until `services.onDatabaseWrite.mockReset()`. */
export function failWrites(services) {
  services.onDatabaseWrite.mockImplementation(() => {
    throw new Error('database or disk is full');
  });
}

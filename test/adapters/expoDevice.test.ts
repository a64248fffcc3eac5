import { notificationAsync, selectionAsync } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { BackHandler, Linking } from 'react-native';

import { createExpoDevice } from '../../src/adapters/expoDevice';
import { mockAppState } from './mocks/appState';

const mockKeepAwakeTags = new Set<string>();

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockKeepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockKeepAwakeTags.delete(tag),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'pa-IN' }, { languageTag: 'en-CA' }],
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const device = createExpoDevice();

test('language tags keep their order of preference', () => {
  expect(device.getLanguageTags()).toEqual(['pa-IN', 'en-CA']);
});

test('the version comes from the app config', () => {
  expect(device.getAppVersion()).toBe('1.2.3');
});

test('each UUID is new', () => {
  expect(device.createUuid()).not.toBe(device.createUuid());
});

test.each(['success', 'error'] as const)('the %s haptic is a notification', (intent) => {
  device.playHaptic(intent);

  expect(notificationAsync).toHaveBeenLastCalledWith(intent);
});

test('a haptic that rejects is handled', () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(selectionAsync).mockReturnValueOnce(rejection);
  device.playHaptic('selection');

  expect(catchSpy).toHaveBeenCalled();
});

test('the screen stays awake until the last caller releases it', () => {
  const releaseFirst = device.keepScreenAwake();
  const releaseSecond = device.keepScreenAwake();
  releaseFirst();
  expect(mockKeepAwakeTags.size).toBe(1);
  releaseSecond();
  expect(mockKeepAwakeTags.size).toBe(0);
});

test('`openSystemSettings` opens the settings of the app', () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  device.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the splash screen hides only on request', () => {
  expect(hide).not.toHaveBeenCalled();
  device.hideSplashScreen();
  expect(hide).toHaveBeenCalledTimes(1);
});

test('each change of app state is reported once, and inactive is not the foreground', () => {
  const appState = mockAppState();
  const listener = jest.fn();
  const unsubscribe = device.subscribeToAppState(listener);
  for (const state of ['inactive', 'active', 'inactive', 'background', 'active'] as const) {
    appState.setState(state);
  }
  unsubscribe();
  appState.setState('background');

  expect(listener.mock.calls).toEqual([[false], [true], [false], [true]]);
});

test('an intercepted back press runs the handler and is consumed, until it is released', () => {
  const subscription = { remove: jest.fn() };
  const addListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);
  const handler = jest.fn();
  const release = device.interceptBackPress(handler);

  expect(addListener.mock.lastCall[1]()).toBe(true);
  expect(handler).toHaveBeenCalledTimes(1);
  release();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

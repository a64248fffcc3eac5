import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { AccessibilityInfo, BackHandler, Linking } from 'react-native';

import type { Device, HapticIntent } from '../services/device';
import { subscribeToAppState } from './appState';

const HAPTIC_EFFECTS: Record<HapticIntent, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** For optional effects, which reject on a phone with no vibrator or no current activity. */
function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}

export function createExpoDevice(): Device {
  return {
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getAppVersion: () => Constants.expoConfig?.version ?? 'unknown',
    createUuid: () => randomUUID(),
    playHaptic: (intent) => ignoreRejection(HAPTIC_EFFECTS[intent]()),
    keepScreenAwake() {
      // With one tag per caller, the screen stays awake until the last caller releases it.
      const tag = randomUUID();
      ignoreRejection(activateKeepAwakeAsync(tag));
      return () => ignoreRejection(deactivateKeepAwake(tag));
    },
    moveAccessibilityFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
    openSystemSettings: () => ignoreRejection(Linking.openSettings()),
    hideSplashScreen: () => hide(),
    interceptBackPress(handler) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => subscription.remove();
    },
    subscribeToAppState,
  };
}

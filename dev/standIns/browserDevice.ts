import { version } from '../../package.json';
import type { Device } from '../../src/services/device';
import { previewSettings } from '../previewSettings';

const isForeground = () => previewSettings.getState().isForeground && !document.hidden;

export function subscribeToAppState(listener: (isForeground: boolean) => void): () => void {
  const notify = () => listener(isForeground());
  document.addEventListener('visibilitychange', notify);
  // On a phone, the date and the permissions change while the app is in the background.
  const unsubscribe = previewSettings.subscribe(notify);
  return () => {
    document.removeEventListener('visibilitychange', notify);
    unsubscribe();
  };
}

export function createBrowserDevice(): Device {
  return {
    getLanguageTags: () => [...navigator.languages],
    getAppVersion: () => version,
    createUuid: () => crypto.randomUUID(),
    playHaptic: () => undefined,
    keepScreenAwake: () => () => undefined,
    moveAccessibilityFocus(instance) {
      const element = instance as unknown as HTMLElement;
      element.tabIndex = -1;
      element.style.outline = 'none';
      // Focusing at once would force a layout inside React's commit.
      setTimeout(() => element.focus({ preventScroll: true }), 50);
    },
    openSystemSettings: () => console.info('A phone opens its settings here.'),
    hideSplashScreen: () => performance.mark('splash-hidden'),
    // The Escape key stands in for Android's back button.
    interceptBackPress(handler) {
      const handleKeyDown = (event: KeyboardEvent) => event.key === 'Escape' && handler();
      document.addEventListener('keydown', handleKeyDown, true);
      return () => document.removeEventListener('keydown', handleKeyDown, true);
    },
    subscribeToAppState,
  };
}

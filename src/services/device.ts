import type { HostInstance } from 'react-native';

export type HapticIntent = 'selection' | 'success' | 'error';

export interface Device {
  /** Returns the preferred languages as BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  getAppVersion(): string;
  createUuid(): string;
  playHaptic(intent: HapticIntent): void;
  /** Prevents the screen from sleeping until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Moves the screen reader's focus to `element`. */
  moveAccessibilityFocus(element: HostInstance): void;
  openSystemSettings(): void;
  hideSplashScreen(): void;
  /** Runs `handler` instead of Android's back action until the returned function is called. */
  interceptBackPress(handler: () => void): () => void;
  /** Reports each change between foreground and background. Returns the unsubscribe function. */
  subscribeToAppState(listener: (isForeground: boolean) => void): () => void;
}

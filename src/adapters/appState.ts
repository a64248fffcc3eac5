import { AppState } from 'react-native';

/** The iOS `inactive` state (a permission prompt, Control Centre) counts as foreground. */
export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function subscribeToAppState(listener: (isForeground: boolean) => void): () => void {
  let wasForeground = isAppInForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    const isForeground = state !== 'background';
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    listener(isForeground);
  });
  return () => subscription.remove();
}

export function subscribeToBackground(listener: () => void): () => void {
  return subscribeToAppState((isForeground) => {
    if (!isForeground) listener();
  });
}

import { AppState, type AppStateStatus } from 'react-native';

/** The iOS `inactive` state (a permission prompt, Control Centre) is not the background. */
export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

function subscribeToChange(
  isMatch: (state: AppStateStatus) => boolean,
  listener: (isMatching: boolean) => void,
): () => void {
  let wasMatching = isMatch(AppState.currentState);
  const subscription = AppState.addEventListener('change', (state) => {
    if (isMatch(state) === wasMatching) return;
    wasMatching = !wasMatching;
    listener(wasMatching);
  });
  return () => subscription.remove();
}

/** Reports `inactive` as not in the foreground: a call screen or Control Centre covers the app. */
export function subscribeToAppState(listener: (isForeground: boolean) => void): () => void {
  return subscribeToChange((state) => state !== 'background' && state !== 'inactive', listener);
}

export function subscribeToBackground(listener: () => void): () => void {
  return subscribeToChange(
    (state) => state === 'background',
    (isInBackground) => {
      if (isInBackground) listener();
    },
  );
}

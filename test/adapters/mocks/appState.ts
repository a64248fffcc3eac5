import { AppState, type AppStateStatus } from 'react-native';

/** Replaces React Native's inert Jest mock of `AppState` with one that emits changes. */
export function mockAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return {
    listeners,
    setState(state: AppStateStatus) {
      AppState.currentState = state;
      [...listeners].forEach((listener) => listener(state));
    },
  };
}

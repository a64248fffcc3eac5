import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import type { ProgressMap } from '../domain/mastery';
import type { Database } from '../services/database';
import type { ProgressState } from '../store/progressStore';
import { useHeardLanguage } from './useProfile';
import { useRuntime } from './useRuntime';

/** Re-renders only while the screen has focus, so an answer does not render the covered tabs. */
export function useProgress<Value>(select: (state: ProgressState) => Value): Value {
  const { progressStore } = useRuntime();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const removeFocusListener = navigation.addListener('focus', notify);
      const removeStoreListener = progressStore.subscribe(() => {
        if (navigation.isFocused()) notify();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, progressStore],
  );
  return useSyncExternalStore(subscribe, () => select(progressStore.getState()));
}

export function useProgressMap(): ProgressMap {
  const language = useHeardLanguage();
  return useProgress((state) => state.progressMaps[language]);
}

/** Runs the memoised `query` again whenever the stored history changes. */
export function useHistoryQuery<Value>(query: (database: Database) => Value): Value {
  const { database } = useRuntime();
  const historyRevision = useProgress((state) => state.historyRevision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- historyRevision invalidates the result
  return useMemo(() => query(database), [query, database, historyRevision]);
}

/** Returns a function that runs a progress action, and shows a toast and returns false if it fails. */
export function useProgressWriter(): (write: (actions: ProgressState) => void) => boolean {
  const { progressStore, reportWriteError } = useRuntime();
  return useCallback(
    (write) => {
      try {
        write(progressStore.getState());
        return true;
      } catch (error) {
        reportWriteError(error);
        return false;
      }
    },
    [progressStore, reportWriteError],
  );
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { addDays, toLocalDate, toTimestamp, type LocalDate } from '../domain/localDate';
import type { Services } from '../services/services';

export type TodayState = { today: LocalDate };

export function createTodayStore({ clock }: Services): StoreApi<TodayState> {
  return createStore(() => ({ today: toLocalDate(clock.getTimestamp()) }));
}

/** Updates `todayStore` at midnight and on each change of app state. Returns the stop function. */
export function watchLocalDate(
  todayStore: StoreApi<TodayState>,
  { clock, device }: Services,
): () => void {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshDate() {
    const timestamp = clock.getTimestamp();
    const today = toLocalDate(timestamp);
    if (today !== todayStore.getState().today) todayStore.setState({ today });
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshDate, toTimestamp(addDays(today, 1), '00:00') - timestamp);
  }

  refreshDate();
  const unsubscribe = device.subscribeToAppState(refreshDate);
  return () => {
    unsubscribe();
    clearTimeout(midnightTimer);
  };
}

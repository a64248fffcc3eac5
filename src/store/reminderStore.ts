import { createStore, type StoreApi } from 'zustand/vanilla';

/** `denied`: notifications are not permitted. `failed`: a Notifier call rejected. */
export type ReminderFailure = 'denied' | 'failed';

export type ReminderState = { failure: ReminderFailure | null };

export function createReminderStore(): StoreApi<ReminderState> {
  return createStore<ReminderState>(() => ({ failure: null }));
}

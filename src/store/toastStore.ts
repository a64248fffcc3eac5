import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MessageKey } from '../i18n/i18n';

export type ToastState = {
  /** A new object for each toast, so that a repeated message restarts its timeout. */
  toast: { messageKey: MessageKey } | null;
  showToast(messageKey: MessageKey): void;
  hideToast(): void;
};

export function createToastStore(): StoreApi<ToastState> {
  return createStore((set) => ({
    toast: null,
    showToast: (messageKey) => set({ toast: { messageKey } }),
    hideToast: () => set({ toast: null }),
  }));
}

import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import QuickLRU from 'quick-lru';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- the one subscription
import { useTranslation } from 'react-i18next';

import { i18n } from './i18n';

const TranslatorContext = createContext<TFunction>(i18n.t);

const MESSAGE_CACHE_SIZE = 200;

/** Keeps recent messages, because every row of a list asks for the same labels. */
function cacheMessages(t: TFunction): TFunction {
  const cachedT = memoize<TFunction>(t, (...parameters) => JSON.stringify(parameters));
  cachedT.cache = new QuickLRU({ maxSize: MESSAGE_CACHE_SIZE });
  return cachedT;
}

/** Calls `useTranslation` once for the app: each mount of that hook copies the i18next instance. */
export function TranslatorProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const cachedT = useMemo(() => cacheMessages(t), [t]);
  return <TranslatorContext value={cachedT}>{children}</TranslatorContext>;
}

/** Returns the `t` function of the interface language. */
export function useTranslator(): TFunction {
  return useContext(TranslatorContext);
}

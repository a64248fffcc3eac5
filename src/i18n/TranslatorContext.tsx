import type { TFunction, TOptions } from 'i18next';
import memoize from 'lodash/memoize';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- the one subscription
import { useTranslation } from 'react-i18next';

import { i18n, type MessageKey } from './i18n';

const TranslatorContext = createContext<TFunction>(i18n.t);

/** Looks up each message without `options` once: every row of a list asks for the same labels. */
function cacheFixedMessages(t: TFunction): TFunction {
  const getFixedMessage = memoize((key: MessageKey) => t(key));
  return ((key: MessageKey, options?: TOptions) =>
    options ? t(key, options) : getFixedMessage(key)) as TFunction;
}

/** Calls `useTranslation` once for the app: each mount of that hook copies the i18next instance. */
export function TranslatorProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const cachedT = useMemo(() => cacheFixedMessages(t), [t]);
  return <TranslatorContext value={cachedT}>{children}</TranslatorContext>;
}

/** Returns the `t` function of the interface language. */
export function useTranslator(): TFunction {
  return useContext(TranslatorContext);
}

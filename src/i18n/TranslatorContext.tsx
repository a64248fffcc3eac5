import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- the one subscription
import { useTranslation } from 'react-i18next';

import { i18n } from './i18n';

const TranslatorContext = createContext<TFunction>(i18n.t);

/** Calls `useTranslation` once for the app: each mount of that hook copies the i18next instance. */
export function TranslatorProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  // Every row of a list asks for the same labels.
  const cachedT = useMemo(
    () => memoize<TFunction>(t, (...parameters) => JSON.stringify(parameters)),
    [t],
  );
  return <TranslatorContext value={cachedT}>{children}</TranslatorContext>;
}

/** Returns the `t` function of the interface language. */
export function useTranslator(): TFunction {
  return useContext(TranslatorContext);
}

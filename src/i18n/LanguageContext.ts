import { createContext, useContext } from 'react';

import type { Language } from '../domain/languages';

export const LanguageContext = createContext<Language>('en');

export function useInterfaceLanguage(): Language {
  return useContext(LanguageContext);
}

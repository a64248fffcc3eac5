import 'intl-pluralrules';

import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../domain/languages';
import { LOCALE_LOADERS, type Messages } from './locales.generated';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export type MessageKey = ParseKeys;

export const i18n = createInstance();

// There is no fallback language: the tests require every key in every language.
void i18n.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

function loadMessages(language: Language): void {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', LOCALE_LOADERS[language]());
  }
}

export function applyInterfaceLanguage(language: Language): void {
  loadMessages(language);
  if (i18n.language !== language) void i18n.changeLanguage(language);
}

/** Returns a `t` function for `language`, whatever the interface language is. */
export function getTranslator(language: Language) {
  loadMessages(language);
  return i18n.getFixedT(language);
}

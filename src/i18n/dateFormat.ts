/* eslint-disable @typescript-eslint/no-require-imports -- each locale is evaluated on first use */
import moment from 'moment';

import type { Language } from '../domain/languages';
import { parseLocalDate, type LocalDate } from '../domain/localDate';
import { getTranslator } from './i18n';

const MOMENT_LOCALES: Record<Language, { name: string; load: () => unknown }> = {
  en: { name: 'en-ca', load: () => require('moment/locale/en-ca') },
  pa: { name: 'pa-in', load: () => require('moment/locale/pa-in') },
  zh: { name: 'zh-cn', load: () => require('moment/locale/zh-cn') },
  yue: { name: 'zh-hk', load: () => require('moment/locale/zh-hk') },
  hi: { name: 'hi', load: () => require('moment/locale/hi') },
  ur: { name: 'ur', load: () => require('moment/locale/ur') },
  ar: { name: 'ar', load: () => require('moment/locale/ar') },
  fa: { name: 'fa', load: () => require('moment/locale/fa') },
  tl: { name: 'tl-ph', load: () => require('moment/locale/tl-ph') },
  es: { name: 'es-us', load: () => require('moment/locale/es-us') },
  pt: { name: 'pt-br', load: () => require('moment/locale/pt-br') },
  ta: { name: 'ta', load: () => require('moment/locale/ta') },
  gu: { name: 'gu', load: () => require('moment/locale/gu') },
  ko: { name: 'ko', load: () => require('moment/locale/ko') },
  vi: { name: 'vi', load: () => require('moment/locale/vi') },
  ru: { name: 'ru', load: () => require('moment/locale/ru') },
  uk: { name: 'uk', load: () => require('moment/locale/uk') },
  fr: { name: 'fr-ca', load: () => require('moment/locale/fr-ca') },
};

const loadedLanguages = new Set<Language>();

function loadMomentLocale(language: Language): string {
  const { name, load } = MOMENT_LOCALES[language];
  if (!loadedLanguages.has(language)) {
    load();
    // ASCII digits match the rest of the interface and the learner's appointment letter.
    moment.updateLocale(name, { postformat: (text: string) => text });
    // Loading or updating a locale also makes it the global one.
    moment.locale('en');
    loadedLanguages.add(language);
  }
  return name;
}

type DateStyle = 'long' | 'weekdayAndDate' | 'monthAndYear' | 'weekday';

function getPattern(style: DateStyle, language: Language): string {
  if (style === 'long') return 'LL';
  if (style === 'weekday') return 'dd';
  return getTranslator(language)(`common.dateFormats.${style}`);
}

export function formatDate(date: LocalDate, style: DateStyle, language: Language): string {
  return parseLocalDate(date)
    .locale(loadMomentLocale(language))
    .format(getPattern(style, language));
}

/** Formats `time` (`HH:mm`) in the clock convention of `language`. */
export function formatTime(time: string, language: Language): string {
  return moment.utc(time, 'HH:mm', 'en').locale(loadMomentLocale(language)).format('LT');
}

export const TEST_LANGUAGES = ['en', 'fr'] as const;
export type TestLanguage = (typeof TEST_LANGUAGES)[number];

export const MEANING_LANGUAGES = [
  'pa',
  'zh',
  'yue',
  'hi',
  'ur',
  'ar',
  'fa',
  'tl',
  'es',
  'pt',
  'ta',
  'gu',
  'ko',
  'vi',
  'ru',
  'uk',
  'fr',
] as const;
export type MeaningLanguage = (typeof MEANING_LANGUAGES)[number];

export const INTERFACE_LANGUAGES = ['en', ...MEANING_LANGUAGES] as const;
export type Language = (typeof INTERFACE_LANGUAGES)[number];

export type Script =
  | 'latin'
  | 'cyrillic'
  | 'gurmukhi'
  | 'devanagari'
  | 'gujarati'
  | 'tamil'
  | 'arabic'
  | 'hanSimplified'
  | 'hanTraditional'
  | 'hangul';

export type Direction = 'ltr' | 'rtl';

export const LANGUAGE_DETAILS: Record<
  Language,
  { nativeName: string; englishName: string; script: Script }
> = {
  en: { nativeName: 'English', englishName: 'English', script: 'latin' },
  pa: { nativeName: 'ਪੰਜਾਬੀ', englishName: 'Punjabi', script: 'gurmukhi' },
  zh: { nativeName: '普通话', englishName: 'Mandarin', script: 'hanSimplified' },
  yue: { nativeName: '廣東話', englishName: 'Cantonese', script: 'hanTraditional' },
  hi: { nativeName: 'हिन्दी', englishName: 'Hindi', script: 'devanagari' },
  ur: { nativeName: 'اردو', englishName: 'Urdu', script: 'arabic' },
  ar: { nativeName: 'العربية', englishName: 'Arabic', script: 'arabic' },
  fa: { nativeName: 'فارسی', englishName: 'Farsi', script: 'arabic' },
  tl: { nativeName: 'Tagalog', englishName: 'Tagalog', script: 'latin' },
  es: { nativeName: 'Español', englishName: 'Spanish', script: 'latin' },
  pt: { nativeName: 'Português', englishName: 'Portuguese', script: 'latin' },
  ta: { nativeName: 'தமிழ்', englishName: 'Tamil', script: 'tamil' },
  gu: { nativeName: 'ગુજરાતી', englishName: 'Gujarati', script: 'gujarati' },
  ko: { nativeName: '한국어', englishName: 'Korean', script: 'hangul' },
  vi: { nativeName: 'Tiếng Việt', englishName: 'Vietnamese', script: 'latin' },
  ru: { nativeName: 'Русский', englishName: 'Russian', script: 'cyrillic' },
  uk: { nativeName: 'Українська', englishName: 'Ukrainian', script: 'cyrillic' },
  fr: { nativeName: 'Français', englishName: 'French', script: 'latin' },
};

export function getDirection(language: Language): Direction {
  return LANGUAGE_DETAILS[language].script === 'arabic' ? 'rtl' : 'ltr';
}

function findLanguageForTag(languageTag: string): Language | undefined {
  const [code, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (code === 'fil') return 'tl';
  const isCantoneseRegion = subtags.includes('hk') || subtags.includes('mo');
  if (code === 'zh' && isCantoneseRegion && !subtags.includes('hans')) return 'yue';
  return INTERFACE_LANGUAGES.find((language) => language === code);
}

/** Returns the first supported language among the BCP 47 `languageTags`, else English. */
export function selectInterfaceLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(findLanguageForTag).find((language) => language !== undefined) ?? 'en';
}

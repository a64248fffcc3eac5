import { LANGUAGE_DETAILS, type Language, type Script } from '../domain/languages';

const TYPEFACES = {
  latin: 'Inter',
  cyrillic: 'Inter',
  gurmukhi: 'NotoSansGurmukhi',
  devanagari: 'NotoSansDevanagari',
  gujarati: 'NotoSansGujarati',
  tamil: 'NotoSansTamil',
  arabic: 'NotoSansArabic',
  hanSimplified: 'NotoSansCJKsc',
  hanTraditional: 'NotoSansCJKhk',
  hangul: 'NotoSansCJKkr',
} as const satisfies Record<Script, string>;

export type Typeface = (typeof TYPEFACES)[Script];

/**
 * The smallest line heights, in em, at which neither Android nor iOS clips a word of the language.
 * The content tests measure every word against them.
 */
const MINIMUM_LINE_HEIGHTS: Partial<Record<Language, number>> = {
  pa: 1.4,
  hi: 1.4,
  gu: 1.4,
  ta: 1.4,
  zh: 1.38,
  yue: 1.38,
  ko: 1.38,
  vi: 1.49,
  ur: 1.85,
  fa: 1.85,
  ar: 2.03,
};

const INTER_MINIMUM_LINE_HEIGHT = 1.2;

export function getTypeface(language: Language): Typeface {
  return TYPEFACES[LANGUAGE_DETAILS[language].script];
}

export function getMinimumLineHeight(language: Language): number {
  return MINIMUM_LINE_HEIGHTS[language] ?? INTER_MINIMUM_LINE_HEIGHT;
}

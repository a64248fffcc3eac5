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
  ur: 1.58,
  fa: 1.58,
  ar: 1.68,
};

const INTER_MINIMUM_LINE_HEIGHT = 1.2;

// Tamil letters are wider than Latin ones of the same size, and Tamil words are long.
const OPTICAL_SCALES: Partial<Record<Language, number>> = { ta: 0.88 };

export function getOpticalScale(language: Language): number {
  return OPTICAL_SCALES[language] ?? 1;
}

export function getTypeface(language: Language): Typeface {
  return TYPEFACES[LANGUAGE_DETAILS[language].script];
}

export function getMinimumLineHeight(language: Language): number {
  return MINIMUM_LINE_HEIGHTS[language] ?? INTER_MINIMUM_LINE_HEIGHT;
}

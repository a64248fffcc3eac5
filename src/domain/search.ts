import type { Wording } from './content';

type SearchEntry = { wording: Wording; text: string; unspacedText: string };

export type SearchIndex = readonly SearchEntry[];

const APOSTROPHES = /['`´‘’ʻʼ′＇]/g;
// Latin and Cyrillic accents, Arabic diacritics and tatweel, Indic nuktas, and zero-width
// characters. Indic vowel signs are combining marks too, but they change the word.
const IGNORED_MARKS = /[\u0300-\u036F\u064B-\u065F\u0670\u093C\u0A3C\u0ABC]|[\u0640\u200B-\u200F]/g;
const EASTERN_DIGITS = /[٠-٩۰-۹]/g;
const HAN_CHARACTERS = /[\u3400-\u9FFF]/g;
const SEPARATORS = /[\s\p{P}\p{S}]+/gu;

/** Letters that Unicode decomposition does not reduce to the letter that people type instead. */
const BASE_LETTERS: Record<string, string> = {
  đ: 'd',
  œ: 'oe',
  '\u064A': '\u06CC', // Arabic yeh to Persian yeh
  '\u0649': '\u06CC', // alef maksura to Persian yeh
  '\u0643': '\u06A9', // Arabic kaf to Persian kaf
  '\u0629': '\u0647', // teh marbuta to heh
  '\u06BE': '\u0647', // Urdu aspirate heh to heh
  '\u06C1': '\u0647', // Urdu heh to heh
  '\u06D5': '\u0647', // the base of Persian heh with yeh to heh
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Returns the terms of `text`, joined by single spaces. Each Chinese character is a term. */
function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(VARIANT_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(HAN_CHARACTERS, ' $& ')
    .replace(SEPARATORS, ' ')
    .trim();
}

export function createSearchIndex(
  wordings: readonly Wording[],
  getText: (wording: Wording) => string,
): SearchIndex {
  return wordings.map((wording) => {
    const text = normalizeSearchText(getText(wording));
    // With the leading space, a space precedes every word of `text`.
    return { wording, text: ` ${text}`, unspacedText: text.replaceAll(' ', '') };
  });
}

/**
 * Returns the wordings that contain every term of `query`: first those with the terms in sequence,
 * then at the start of words, then inside words. Each rank keeps the order of `index`.
 */
export function searchWordings(index: SearchIndex, query: string): Wording[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return [];
  const terms = normalizedQuery.split(' ');
  const containsTerms = (text: string) => terms.every((term) => text.includes(term));

  const matches = index.filter(({ text }) => containsTerms(text));
  if (matches.length === 0) {
    // Finds "seat belt" for "seatbelt". Only a fallback, since it also matches across words.
    return index
      .filter(({ unspacedText }) => containsTerms(unspacedText))
      .map(({ wording }) => wording);
  }

  function getRank(text: string): number {
    if (text.includes(` ${normalizedQuery}`)) return 0;
    return terms.every((term) => text.includes(` ${term}`)) ? 1 : 2;
  }

  return matches
    .map(({ wording, text }) => ({ wording, rank: getRank(text) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ wording }) => wording);
}

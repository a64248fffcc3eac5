import { LANGUAGE_DETAILS, type Language, type Script } from '../../../src/domain/languages';
import type { TextEntry } from '../readLanguage';
import { normalizeText, type Fault } from './fault';
import { PLACEHOLDER_PATTERN } from './messages';

const LETTER_PATTERNS: Record<Script, RegExp> = {
  latin: /\p{sc=Latin}/u,
  cyrillic: /\p{sc=Cyrillic}/u,
  gurmukhi: /\p{sc=Gurmukhi}/u,
  devanagari: /\p{sc=Devanagari}/u,
  gujarati: /\p{sc=Gujarati}/u,
  tamil: /\p{sc=Tamil}/u,
  arabic: /\p{sc=Arabic}/u,
  hanSimplified: /\p{sc=Han}/u,
  hanTraditional: /\p{sc=Han}/u,
  hangul: /\p{sc=Hangul}/u,
};

// Latin letters are allowed everywhere, for G2, street names and quoted words.
const NON_LATIN_LETTER_PATTERN = /(?![\p{sc=Latin}\p{sc=Common}\p{sc=Inherited}])[\p{L}\p{M}]/gu;

const QUOTATION_PATTERN = /“.*?”|".*?"|«.*?»|„.*?“|「.*?」/g;
const SENTENCE_END_PATTERN = /[.!?](?:\s|$)|[。！？।۔؟\n]/;

// Matches "Home" and "lane", but not a name or symbol such as ClearTurn, Wi-Fi, G2, MB or MMMM.
const LATIN_WORD_PATTERN = /\b(?:[A-Z][a-z]{2,}|[a-z]{2,})\b/g;

// Shorter sentences, such as "Pause", can be the same in English and another Latin-script language.
const MINIMUM_COPIED_WORD_COUNT = 3;

export function checkNormalization(entries: readonly TextEntry[]): Fault[] {
  return entries
    .filter(({ text }) => text !== text.normalize('NFC'))
    .map(({ file, id }) => ({ file, id, message: 'text is not in Unicode NFC' }));
}

export function checkScript(entries: readonly TextEntry[], language: Language): Fault[] {
  const { script } = LANGUAGE_DETAILS[language];
  return entries.flatMap(({ file, id, text }) => {
    const letters = text.match(NON_LATIN_LETTER_PATTERN) ?? [];
    const foreignLetters = letters.filter((letter) => !LETTER_PATTERNS[script].test(letter));
    return foreignLetters.length > 0
      ? [{ file, id, message: `"${foreignLetters.join('')}" is not in the ${script} script` }]
      : [];
  });
}

/** Quotations are left out, since they give the examiner's own words. */
function splitSentences(text: string): string[] {
  return text
    .replace(PLACEHOLDER_PATTERN, '')
    .replace(QUOTATION_PATTERN, '')
    .split(SENTENCE_END_PATTERN);
}

/** Reports sentences that lack the script of `language` or that are copied from `englishTexts`. */
export function checkUntranslatedSentences(
  entries: readonly TextEntry[],
  englishTexts: readonly string[],
  language: Language,
): Fault[] {
  const letterPattern = LETTER_PATTERNS[LANGUAGE_DETAILS[language].script];
  const englishSentences = new Set(englishTexts.flatMap(splitSentences).map(normalizeText));
  const isEnglish = (sentence: string) => {
    const wordCount = sentence.match(LATIN_WORD_PATTERN)?.length ?? 0;
    if (!letterPattern.test(sentence)) return wordCount > 0;
    return wordCount >= MINIMUM_COPIED_WORD_COUNT && englishSentences.has(normalizeText(sentence));
  };

  return entries.flatMap(({ file, id, text }) =>
    splitSentences(text)
      .filter(isEnglish)
      .map((sentence) => ({ file, id, message: `untranslated sentence "${sentence.trim()}"` })),
  );
}

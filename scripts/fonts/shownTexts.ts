import { LANGUAGE_DETAILS, type Language } from '../../src/domain/languages';
import { addDays, addMonths } from '../../src/domain/localDate';
import { formatDate, formatTime } from '../../src/i18n/dateFormat';
import {
  listTranslationEntries,
  readMessages,
  readTranslations,
  type TextEntry,
} from '../content/readLanguage';

const PRINTABLE_ASCII = String.fromCharCode(...listIndexes(95).map((index) => 0x20 + index));
const PUNCTUATION = '\u00A0·“”‘’«»–—…×';
const FRENCH_LETTERS = 'àâæçéèêëîïôœùûüÿÀÂÆÇÉÈÊËÎÏÔŒÙÛÜ';

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Formats every month, weekday and day period of the moment locale of `language`. */
function listDateTexts(language: Language): string[] {
  const dates = [
    ...listIndexes(12).map((index) => addMonths('2024-01-01', index)),
    ...listIndexes(7).map((index) => addDays('2024-01-01', index)),
  ];
  const styles = ['long', 'weekdayAndDate', 'monthAndYear', 'weekday'] as const;
  return [
    ...dates.flatMap((date) => styles.map((style) => formatDate(date, style, language))),
    ...listIndexes(24).map((hour) => formatTime(`${String(hour).padStart(2, '0')}:00`, language)),
  ];
}

/** Lists the texts that are written in `language`: meanings, notes, strings, dates and its name. */
export function listLanguageTexts(language: Language): TextEntry[] {
  return [
    ...listTranslationEntries(readTranslations(language), language),
    ...readMessages(language),
    { file: 'src/i18n/dateFormat.ts', id: language, text: listDateTexts(language).join(' ') },
    { file: 'src/domain/languages.ts', id: language, text: LANGUAGE_DETAILS[language].nativeName },
  ];
}

/** Every font needs these, since any string can take a number or a quoted phrase as a value. */
export const COMMON_CHARACTERS: TextEntry = {
  file: 'scripts/fonts/shownTexts.ts',
  id: 'COMMON_CHARACTERS',
  text: PRINTABLE_ASCII + PUNCTUATION + FRENCH_LETTERS,
};

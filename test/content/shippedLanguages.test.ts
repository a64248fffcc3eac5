import { checkMessageParity } from '../../scripts/content/checks/messages';
import {
  checkSideWords,
  checkTranslationParity,
  checkUniqueTranslations,
} from '../../scripts/content/checks/translations';
import {
  checkNormalization,
  checkScript,
  checkUntranslatedSentences,
} from '../../scripts/content/checks/writing';
import {
  listTranslationEntries,
  readGlossary,
  readMessages,
  readTranslations,
} from '../../scripts/content/readLanguage';
import { readMeanings } from '../../scripts/content/readMeanings';
import { INTERFACE_LANGUAGES, MEANING_LANGUAGES } from '../../src/domain/languages';
import { formatFaults } from './fixtures';

const meanings = readMeanings();
const englishMessages = readMessages('en');
const englishTexts = [
  ...meanings.flatMap(({ sourceText, note }) => [sourceText, note ?? '']),
  ...englishMessages.map(({ text }) => text),
];

test.each(INTERFACE_LANGUAGES)('%s has every key, plural form and placeholder', (language) => {
  const faults = checkMessageParity(englishMessages, readMessages(language), language);

  expect(formatFaults(faults)).toEqual([]);
});

describe.each(MEANING_LANGUAGES)('%s', (language) => {
  const translations = readTranslations(language);
  const input = { meanings, translations, language };
  const entries = [...listTranslationEntries(translations, language), ...readMessages(language)];

  test('translates every meaning and note', () => {
    expect(formatFaults(checkTranslationParity(input))).toEqual([]);
  });

  test('has distinct meaning texts within a section', () => {
    expect(formatFaults(checkUniqueTranslations(input))).toEqual([]);
  });

  test('has side words that agree with the actions', () => {
    expect(formatFaults(checkSideWords(input, readGlossary(language)))).toEqual([]);
  });

  test('is written in its own script', () => {
    expect(formatFaults(checkScript(entries, language))).toEqual([]);
  });

  test('has no sentence in English', () => {
    // A date format is a moment pattern, not a sentence.
    const prose = entries.filter(({ id }) => !id.startsWith('dateFormats.'));

    expect(formatFaults(checkUntranslatedSentences(prose, englishTexts, language))).toEqual([]);
  });

  test('is in Unicode NFC', () => {
    expect(formatFaults(checkNormalization(entries))).toEqual([]);
  });
});

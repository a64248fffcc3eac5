import {
  checkNormalization,
  checkScript,
  checkUntranslatedSentences,
} from '../../scripts/content/checks/writing';
import type { Language } from '../../src/domain/languages';
import { createEntries, formatFaults } from './fixtures';

const ENGLISH_TEXTS = ['Stop here. Check your blind spot.', 'Pause'];

test('checkNormalization reports a decomposed letter', () => {
  expect(formatFaults(checkNormalization(createEntries('Arre\u0302tez')))).toEqual([
    'texts.json: title: text is not in Unicode NFC',
  ]);
});

test('checkScript reports a Devanagari vowel sign in a Gurmukhi word', () => {
  expect(formatFaults(checkScript(createEntries('ਖੱਬ\u0947 G2'), 'pa'))).toEqual([
    'texts.json: title: "\u0947" is not in the gurmukhi script',
  ]);
});

test.each<[Language, string, string]>([
  ['ru', 'Стоп. Look behind you.', 'Look behind you'],
  ['ko', 'Pause', 'Pause'],
  ['es', 'Pare aquí. Check your blind spot.', 'Check your blind spot'],
])('checkUntranslatedSentences reports English in %s', (language, text, sentence) => {
  const faults = checkUntranslatedSentences(createEntries(text), ENGLISH_TEXTS, language);

  expect(formatFaults(faults)).toEqual([`texts.json: title: untranslated sentence "${sentence}"`]);
});

test.each<[Language, string]>([
  ['ru', 'ClearTurn {{version}} · G2'],
  ['es', '“Check your blind spot.” Mire atrás.'],
  ['fr', 'Pause'],
])('checkUntranslatedSentences accepts in %s: %s', (language, text) => {
  expect(checkUntranslatedSentences(createEntries(text), ENGLISH_TEXTS, language)).toEqual([]);
});

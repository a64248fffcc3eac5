import {
  checkSideWords,
  checkTranslationParity,
  checkUniqueTranslations,
  type TranslationInput,
} from '../../scripts/content/checks/translations';
import type { Translations } from '../../scripts/content/readLanguage';
import { createMeaning, formatFaults } from './fixtures';

const FILE = 'content/translations/es.json';
const GLOSSARY = { leftPattern: 'izquierd[oa]', rightPattern: 'derech[oa]' };

const LEFT = { text: 'Gire a la izquierda.', note: 'Ceda el paso.' };
const RIGHT = { text: 'Gire a la derecha.', note: null };

function createInput(translations: Translations): TranslationInput {
  const meanings = [
    createMeaning('left', { action: 'turn_left', note: 'Yield.' }),
    createMeaning('right', { action: 'turn_right' }),
  ];
  return { meanings, translations, language: 'es' };
}

test.each<[string, Translations]>([
  ['right: missing translation', { left: LEFT }],
  ['left: missing note', { left: { ...LEFT, note: null }, right: RIGHT }],
  ['right: note has no English source', { left: LEFT, right: { ...RIGHT, note: 'Nota.' } }],
  ['right: text: Invalid length', { left: LEFT, right: { ...RIGHT, text: '' } }],
  ['removed: unknown meaning id', { left: LEFT, right: RIGHT, removed: RIGHT }],
])('checkTranslationParity reports "%s"', (fault, translations) => {
  expect(formatFaults(checkTranslationParity(createInput(translations)))).toEqual([
    expect.stringContaining(`${FILE}: ${fault}`),
  ]);
});

test('checkUniqueTranslations reports two meanings of a section with one text', () => {
  expect(formatFaults(checkUniqueTranslations(createInput({ left: LEFT, right: LEFT })))).toEqual([
    `${FILE}: right: same text as left in ${FILE}`,
  ]);
});

test('checkSideWords reports the opposite side', () => {
  const input = createInput({ left: { ...LEFT, text: 'Derecha aquí.' }, right: RIGHT });

  expect(formatFaults(checkSideWords(input, GLOSSARY))).toEqual([
    `${FILE}: left: missing word for "left" with action turn_left`,
    `${FILE}: left: unexpected word for "right" with action turn_left`,
  ]);
});

test('checkSideWords reports a glossary without a pattern', () => {
  const input = createInput({ left: LEFT, right: RIGHT });

  expect(formatFaults(checkSideWords(input, { leftPattern: GLOSSARY.leftPattern }))).toEqual([
    'content/glossary/es.json: rightPattern: missing key',
  ]);
});

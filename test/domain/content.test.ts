import {
  getPlainText,
  getSectionIds,
  quoteText,
  SECTION_IDS,
  splitKeywords,
} from '../../src/domain/content';

const PHRASE = { id: 'a_1', textEn: '[Left] at the [lights].', textFr: 'À [gauche] au [feu].' };

test('only level G has the highway section', () => {
  expect(getSectionIds('G')).toEqual(SECTION_IDS);
  expect(SECTION_IDS.filter((id) => !getSectionIds('G2').includes(id))).toEqual(['highway']);
});

test.each([
  ['en', 'Left at the lights.'],
  ['fr', 'À gauche au feu.'],
] as const)('getPlainText removes the brackets in %s', (language, expectedText) => {
  expect(getPlainText(PHRASE, language)).toBe(expectedText);
});

test.each([
  ['en', '“Stop”'],
  ['fr', '«\u00A0Stop\u00A0»'],
] as const)('quoteText uses the quotation marks of %s', (language, expectedText) => {
  expect(quoteText('Stop', language)).toBe(expectedText);
});

test('splitKeywords marks the bracketed segments and emits no empty one', () => {
  expect(splitKeywords(PHRASE.textEn)).toEqual([
    { text: 'Left', isKeyword: true },
    { text: ' at the ', isKeyword: false },
    { text: 'lights', isKeyword: true },
    { text: '.', isKeyword: false },
  ]);
});

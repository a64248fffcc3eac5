import { getWording } from '../../src/data/content';
import { createSearchIndex, searchWordings } from '../../src/domain/search';

const { meaning, phrase } = getWording('turn_left_at_lights_1');

function searchTexts(texts: string[], query: string): string[] {
  const wordings = texts.map((textEn) => ({ meaning, phrase: { ...phrase, textEn } }));
  const index = createSearchIndex(wordings, (wording) => wording.phrase.textEn);
  return searchWordings(index, query).map((wording) => wording.phrase.textEn);
}

test.each([
  ['case', 'Turn left.', 'TURN LEFT'],
  ['word order', 'At the lights, turn left.', 'left lights'],
  ['extra spaces', 'Turn left.', '  turn \u00A0 left '],
  ['punctuation', 'Make a three-point turn.', '(three point) turn?*'],
  ['a curly apostrophe', "We'll stop here.", 'we’ll'],
  ['a missing apostrophe', 'We’ll stop here.', 'well stop'],
  ['a missing space', 'Fasten your seat belt.', 'seatbelt'],
  ['French accents', 'Arrêtez après la manœuvre.', 'arretez manoeuvre'],
  ['Vietnamese tones and đ', 'Rẽ trái ở đèn.', 're trai den'],
  ['ё', 'На перекрёстке', 'перекрестке'],
  ['full-width forms', 'Highway 401', 'ＨＩＧＨＷＡＹ　４０１'],
  ['Arabic yeh and kaf', 'پارک کنید', 'پارك كنيد'],
  ['Arabic diacritics and hamza', 'خفِّف إلى', 'خفف الي'],
  ['Arabic against Persian digits', '۴۰۱', '٤٠١'],
  ['Persian against Latin digits', '۴۰۱', '401'],
  ['a zero-width non-joiner that is omitted', 'می\u200Cرویم', 'میرویم'],
  ['a zero-width non-joiner that is typed as a space', 'می\u200Cرویم', 'می رویم'],
  ['a Gurmukhi nukta', 'ਟ੍ਰੈਫ਼ਿਕ', 'ਟ੍ਰੈਫਿਕ'],
  ['Chinese word order, without spaces', '在红绿灯处左转。', '左转红绿灯'],
  ['an incomplete Korean syllable', '좌회전하세요.', '좌회저'],
])('search ignores %s', (_difference, text, query) => {
  expect(searchTexts([text, 'Unrelated.'], query)).toEqual([text]);
});

test.each([
  ['Hindi', 'मुड़ें', 'मोड़ें'],
  ['Punjabi', 'ਮੁੜੋ', 'ਮੋੜੋ'],
  ['Tamil', 'இடது', 'இடதி'],
])('a %s vowel sign distinguishes words', (_language, text, query) => {
  expect(searchTexts([text], query)).toEqual([]);
});

test('every term must match', () => {
  expect(searchTexts(['Turn left.', 'Turn right.'], 'turn right')).toEqual(['Turn right.']);
});

test('terms in sequence rank before word starts, and those before matches inside words', () => {
  const texts = ['Return on the left.', 'Left turn.', 'Turn left.'];
  expect(searchTexts(texts, 'turn left')).toEqual([...texts].reverse());
});

test('a match across words is omitted when a better one exists', () => {
  expect(searchTexts(['Wait for cars to pass.', 'Stop.'], 'stop')).toEqual(['Stop.']);
});

test.each(['', '  ', '?!'])('the query "%s" has no terms and finds nothing', (query) => {
  expect(searchTexts(['Ready?!'], query)).toEqual([]);
});

import { getMeanings } from '../../src/data/content';
import { getWordings } from '../../src/domain/content';
import { INITIAL_PROGRESS } from '../../src/domain/mastery';
import { filterWordings } from '../../src/domain/phraseFilter';

const meanings = getMeanings('G2', 'turns');
const progressMap = new Map([
  ['turn_left_at_lights_1', { ...INITIAL_PROGRESS, isStarred: true }],
  ['turn_left_at_lights_2', { ...INITIAL_PROGRESS, isKnown: true }],
]);

const getPhraseIds = (filter) =>
  filterWordings(meanings, filter, progressMap).map(({ phrase }) => phrase.id);

test('all lists every wording, the essentials first', () => {
  const essentialIds = getPhraseIds('essential');
  expect(getPhraseIds('all')).toHaveLength(getWordings(meanings).length);
  expect(getPhraseIds('all').slice(0, essentialIds.length)).toEqual(essentialIds);
});

test('essential lists the wordings of essential meanings in route order', () => {
  const expected = getWordings(meanings.filter((meaning) => meaning.isEssential));
  expect(filterWordings(meanings, 'essential', progressMap)).toEqual(expected);
});

test('starred lists the starred wording without the others of its meaning', () => {
  expect(getPhraseIds('starred')).toEqual(['turn_left_at_lights_1']);
});

test('notMastered omits a known wording only', () => {
  const expected = getPhraseIds('all').filter((id) => id !== 'turn_left_at_lights_2');
  expect(getPhraseIds('notMastered')).toEqual(expected);
});

import fc from 'fast-check';

import { createSeededRandom } from '../../scripts/content/seededRandom';
import { generateFullTest } from '../../src/domain/fullTest';
import { drawReplacement, generateRoute } from '../../src/domain/route';
import { createSource, PROPERTY_OPTIONS } from './questionSource';

// Five pictured turns in route order, for tests that exhaust a section.
const turns = generateRoute(createSource('G2'), { turns: 5 });
const smallSource = createSource('G2', { meanings: turns.map(({ meaning }) => meaning) });

function selectTurns(indexes: number[]) {
  return indexes.map((index) => turns[index]!);
}

test('a replacement is an unused pictured meaning of the same section', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(31), (seed, itemIndex) => {
      const source = createSource('G', { random: createSeededRandom(seed) });
      const questions = generateFullTest(source);

      const { meaning } = drawReplacement(source, questions, itemIndex, []);

      expect(meaning.collectionId).toBe(questions[itemIndex]?.meaning.collectionId);
      expect(meaning.illustrationId).not.toBeNull();
      expect(questions.map((question) => question.meaning.id)).not.toContain(meaning.id);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a replacement keeps the route in order when it can', () => {
  const meanings = Array.from(
    { length: 20 },
    () => drawReplacement(smallSource, selectTurns([0, 1, 3]), 1, []).meaning,
  );

  expect(new Set(meanings)).toEqual(new Set([turns[2]?.meaning]));
});

test('a replacement leaves the order rather than repeat a discarded meaning', () => {
  const { meaning } = drawReplacement(smallSource, selectTurns([0, 1, 3]), 1, selectTurns([2]));

  expect(meaning).toBe(turns[4]?.meaning);
});

test('a replacement reuses a discarded meaning when the section is exhausted', () => {
  const { meaning } = drawReplacement(smallSource, selectTurns([0, 1, 3, 4]), 1, selectTurns([2]));

  expect(meaning).toBe(turns[2]?.meaning);
});

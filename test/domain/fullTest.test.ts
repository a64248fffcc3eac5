import { SECTION_IDS } from '../../src/domain/content';
import {
  generateFullTest,
  getFullTestLength,
  getPassThreshold,
  isPassingScore,
} from '../../src/domain/fullTest';
import { createSource } from './questionSource';

test.each([
  { level: 'G2', itemCount: 25, threshold: 21 },
  { level: 'G', itemCount: 32, threshold: 27 },
] as const)('$level passes at $threshold of $itemCount', ({ level, itemCount, threshold }) => {
  expect(getFullTestLength(level)).toBe(itemCount);
  expect(getPassThreshold(itemCount)).toBe(threshold);
  expect(isPassingScore(threshold, itemCount)).toBe(true);
  expect(isPassingScore(threshold - 1, itemCount)).toBe(false);
});

test.each([
  ['G2', [5, 7, 5, 3, 2, 0, 3]],
  ['G', [5, 7, 5, 3, 2, 7, 3]],
] as const)('a %s test has %j items per section', (level, expectedCounts) => {
  const questions = generateFullTest(createSource(level));

  const counts = SECTION_IDS.map(
    (sectionId) => questions.filter(({ meaning }) => meaning.collectionId === sectionId).length,
  );

  expect(counts).toEqual(expectedCounts);
});

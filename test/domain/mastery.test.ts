import {
  applyAnswer,
  INITIAL_PROGRESS,
  isMastered,
  isRecentMiss,
  summarizeMastery,
  toPercent,
} from '../../src/domain/mastery';
import { createMeaning } from '../content/fixtures';
import { MASTERED_PROGRESS, MISSED_PROGRESS } from './questionSource';

function applyAnswers(outcomes: boolean[]) {
  return outcomes.reduce(
    (progress, isCorrect, answeredAt) => applyAnswer(progress, { isCorrect, answeredAt }),
    INITIAL_PROGRESS,
  );
}

test.each([
  [[], false, false],
  [[true, true], false, false],
  [[true, true, true], true, false],
  [[true, true, true, false], false, true],
  [[true, true, true, false, true], true, false],
  [[true, false, true, true], true, false],
])('after %j, mastered is %s and recent miss is %s', (outcomes, expectedMastered, expectedMiss) => {
  expect(isMastered(applyAnswers(outcomes))).toBe(expectedMastered);
  expect(isRecentMiss(applyAnswers(outcomes))).toBe(expectedMiss);
});

test('a known phrase is mastered even after a miss', () => {
  const progress = { ...MISSED_PROGRESS, isKnown: true };

  expect([isMastered(progress), isRecentMiss(progress)]).toEqual([true, false]);
});

test('an answer updates the counts and keeps the star', () => {
  const progress = { ...MASTERED_PROGRESS, isStarred: true };

  expect(applyAnswer(progress, { isCorrect: false, answeredAt: 500 })).toEqual({
    ...progress,
    seenCount: 4,
    wrongCount: 1,
    isLastAnswerCorrect: false,
    lastSeenAt: 500,
  });
});

test('a summary ignores progress for a phrase that no longer exists', () => {
  const progressMap = new Map([
    ['a_1', MASTERED_PROGRESS],
    ['removed_1', MASTERED_PROGRESS],
  ]);

  expect(summarizeMastery([createMeaning('a'), createMeaning('b')], progressMap)).toEqual({
    masteredCount: 1,
    phraseCount: 2,
    ratio: 0.5,
  });
});

test('a summary of no meanings has ratio 0', () => {
  expect(summarizeMastery([], new Map()).ratio).toBe(0);
});

test.each([
  [0, 0],
  [0.001, 1],
  [0.29, 29],
  [0.999, 99],
  [1, 100],
])('toPercent(%d) is %d', (ratio, expectedPercent) => {
  expect(toPercent(ratio)).toBe(expectedPercent);
});

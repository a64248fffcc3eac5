import { createSeededRandom } from '../../scripts/content/seededRandom';
import { getMeanings } from '../../src/data/content';
import type { Level } from '../../src/domain/content';
import { INITIAL_PROGRESS, type PhraseProgress } from '../../src/domain/mastery';
import type { Question, QuestionSource } from '../../src/domain/questions';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

export const MISSED_PROGRESS: PhraseProgress = { ...INITIAL_PROGRESS, seenCount: 1, wrongCount: 1 };

export const MASTERED_PROGRESS: PhraseProgress = {
  ...INITIAL_PROGRESS,
  seenCount: 3,
  correctCount: 3,
  isLastAnswerCorrect: true,
};

export function createSource(
  level: Level,
  overrides: Partial<QuestionSource> = {},
): QuestionSource {
  return {
    meanings: getMeanings(level),
    progressMap: new Map(),
    random: createSeededRandom(1),
    ...overrides,
  };
}

export function listPhraseIds(questions: readonly Pick<Question, 'phrase'>[]): string[] {
  return questions.map(({ phrase }) => phrase.id);
}

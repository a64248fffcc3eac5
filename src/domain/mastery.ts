import type { Meaning } from './content';

const MASTERY_CORRECT_COUNT = 3;

export type PhraseProgress = {
  seenCount: number;
  correctCount: number;
  wrongCount: number;
  isLastAnswerCorrect: boolean;
  isKnown: boolean;
  isStarred: boolean;
  lastSeenAt: number | null;
};

/** Progress in one test language, by phrase id. */
export type ProgressMap = ReadonlyMap<string, PhraseProgress>;

export type MasterySummary = { masteredCount: number; phraseCount: number; ratio: number };

export const INITIAL_PROGRESS: PhraseProgress = {
  seenCount: 0,
  correctCount: 0,
  wrongCount: 0,
  isLastAnswerCorrect: false,
  isKnown: false,
  isStarred: false,
  lastSeenAt: null,
};

export function isMastered(progress: PhraseProgress = INITIAL_PROGRESS): boolean {
  return (
    progress.isKnown ||
    (progress.correctCount >= MASTERY_CORRECT_COUNT && progress.isLastAnswerCorrect)
  );
}

export function isRecentMiss(progress: PhraseProgress = INITIAL_PROGRESS): boolean {
  return progress.seenCount > 0 && !progress.isLastAnswerCorrect && !progress.isKnown;
}

export function applyAnswer(
  progress: PhraseProgress,
  answer: { isCorrect: boolean; answeredAt: number },
): PhraseProgress {
  return {
    ...progress,
    seenCount: progress.seenCount + 1,
    correctCount: progress.correctCount + (answer.isCorrect ? 1 : 0),
    wrongCount: progress.wrongCount + (answer.isCorrect ? 0 : 1),
    isLastAnswerCorrect: answer.isCorrect,
    lastSeenAt: answer.answeredAt,
  };
}

export function summarizeMastery(
  meanings: readonly Meaning[],
  progressMap: ProgressMap,
): MasterySummary {
  const phrases = meanings.flatMap((meaning) => meaning.phrases);
  const masteredCount = phrases.filter((phrase) => isMastered(progressMap.get(phrase.id))).length;
  const phraseCount = phrases.length;
  return { masteredCount, phraseCount, ratio: phraseCount === 0 ? 0 : masteredCount / phraseCount };
}

/** Rounds down so that 100 means all, but never shows 0 for a `ratio` above zero. */
export function toPercent(ratio: number): number {
  return ratio > 0 ? Math.max(1, Math.floor(ratio * 100 + 1e-9)) : 0;
}

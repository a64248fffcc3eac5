import type { SectionId } from './content';
import { drawQuestions, type Question, type QuestionSource } from './questions';
import { shuffleItems } from './random';

export const QUIZ_LENGTHS = [10, 20] as const;
export const QUICK_QUIZ_LENGTH = QUIZ_LENGTHS[0];

/** Without `sectionId` and `phraseIds`, a quiz draws on every instruction. */
export type QuizRequest = { itemCount: number; sectionId?: SectionId; phraseIds?: string[] };

export function generateQuiz(source: QuestionSource, request: QuizRequest): Question[] {
  const { itemCount, sectionId, phraseIds } = request;
  const allowedPhraseIds = phraseIds && new Set(phraseIds);
  const candidates = source.meanings.filter(
    (meaning) =>
      meaning.kind === 'instruction' && (!sectionId || meaning.collectionId === sectionId),
  );
  const questions = drawQuestions(
    source,
    candidates,
    itemCount,
    (phrase) => allowedPhraseIds?.has(phrase.id) ?? true,
  );
  return shuffleItems(questions, source.random);
}

export function generateSignalQuiz(source: QuestionSource, phraseIds?: string[]): Question[] {
  const gestures = source.meanings.filter(
    (meaning) => meaning.kind === 'signal' && meaning.choiceGroupId !== null,
  );
  const questions = drawQuestions(
    source,
    gestures,
    QUICK_QUIZ_LENGTH,
    (phrase) => phraseIds?.includes(phrase.id) ?? true,
  );
  return shuffleItems(questions, source.random);
}

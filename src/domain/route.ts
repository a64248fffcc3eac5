import { SECTION_IDS, type Meaning, type SectionId } from './content';
import { drawQuestions, type Question, type QuestionSource } from './questions';

export type SectionItemCounts = Partial<Record<SectionId, number>>;

function getPicturedMeanings(source: QuestionSource, collectionId: string): Meaning[] {
  return source.meanings.filter(
    (meaning) => meaning.collectionId === collectionId && meaning.illustrationId !== null,
  );
}

/** Draws pictured instructions for each section, in the order in which they happen. */
export function generateRoute(source: QuestionSource, itemCounts: SectionItemCounts): Question[] {
  return SECTION_IDS.flatMap((sectionId) =>
    drawQuestions(source, getPicturedMeanings(source, sectionId), itemCounts[sectionId] ?? 0).sort(
      (first, second) => first.meaning.sortOrder - second.meaning.sortOrder,
    ),
  );
}

/**
 * Draws a question from the same section to replace `questions[itemIndex]`. It prefers an unused
 * meaning that keeps the route in order, and reuses a discarded meaning only when none is left.
 */
export function drawReplacement(
  source: QuestionSource,
  questions: readonly Question[],
  itemIndex: number,
  discardedQuestions: readonly Question[],
): Question {
  const { collectionId } = questions[itemIndex]!.meaning;
  const getNeighborSortOrder = (offset: number) => {
    const neighbor = questions[itemIndex + offset]?.meaning;
    return neighbor?.collectionId === collectionId ? neighbor.sortOrder : offset * Infinity;
  };

  const available = getPicturedMeanings(source, collectionId).filter((meaning) =>
    questions.every((question) => question.meaning !== meaning),
  );
  const unheard = available.filter((meaning) =>
    discardedQuestions.every((question) => question.meaning !== meaning),
  );
  const inOrder = unheard.filter(
    ({ sortOrder }) =>
      sortOrder >= getNeighborSortOrder(-1) && sortOrder <= getNeighborSortOrder(1),
  );
  return [inOrder, unheard, available].flatMap((meanings) =>
    drawQuestions(source, meanings, 1),
  )[0]!;
}

import {
  getWordings,
  sortEssentialsFirst,
  type Meaning,
  type Phrase,
  type Wording,
} from './content';
import { INITIAL_PROGRESS, isMastered, isRecentMiss, type ProgressMap } from './mastery';

const LESSON_CARD_COUNT = 6;
const REVIEW_ITEM_COUNT = 4;

export type Lesson = {
  /** Empty once every phrase is mastered. */
  cards: Wording[];
  /** The phrases of `cards`, and a few earlier misses. */
  quizPhraseIds: string[];
};

/**
 * Plans the next lesson from `instructions`, which are in route order. No quiz asks
 * `unplayablePhraseIds`, so a lesson that included them would never be completed.
 */
export function planLesson(
  instructions: readonly Meaning[],
  progressMap: ProgressMap,
  unplayablePhraseIds: readonly string[] = [],
): Lesson {
  const getProgress = (phrase: Phrase) => progressMap.get(phrase.id) ?? INITIAL_PROGRESS;
  const isIntroduced = (phrase: Phrase) =>
    getProgress(phrase).seenCount > 0 || getProgress(phrase).isKnown;
  const sortByLastSeen = (wordings: Wording[]) =>
    wordings.sort(
      (first, second) =>
        (getProgress(first.phrase).lastSeenAt ?? 0) - (getProgress(second.phrase).lastSeenAt ?? 0),
    );

  const wordings = getWordings(sortEssentialsFirst(instructions)).filter(
    ({ phrase }) => !unplayablePhraseIds.includes(phrase.id),
  );
  const newWordings = wordings.filter(({ meaning }) => !meaning.phrases.some(isIntroduced));
  const candidates =
    newWordings.length > 0
      ? newWordings
      : sortByLastSeen(wordings.filter(({ phrase }) => !isMastered(getProgress(phrase))));
  const misses = sortByLastSeen(wordings.filter(({ phrase }) => isRecentMiss(getProgress(phrase))));

  const cards = takeDistinctMeanings(candidates, LESSON_CARD_COUNT);
  const quizWordings = takeDistinctMeanings(
    [...cards, ...misses],
    cards.length + REVIEW_ITEM_COUNT,
  );
  return { cards, quizPhraseIds: quizWordings.map(({ phrase }) => phrase.id) };
}

function takeDistinctMeanings(wordings: readonly Wording[], count: number): Wording[] {
  const selected: Wording[] = [];
  for (const wording of wordings) {
    if (selected.length === count) break;
    if (selected.every(({ meaning }) => meaning !== wording.meaning)) selected.push(wording);
  }
  return selected;
}

import type { Meaning, Phrase, Wording } from './content';
import { isMastered, isRecentMiss, type ProgressMap } from './mastery';
import { sampleUniform, sampleWeighted, shuffleItems, type RandomSource } from './random';

const DISTRACTOR_COUNT = 3;

const SELECTION_WEIGHTS = { recentMiss: 24, essential: 6, unmastered: 3, mastered: 1 };

export type Question = Wording & {
  /** The answer and its distractors, in screen order. */
  choices: Meaning[];
};

export type QuestionSource = {
  /** Every meaning that the learner's level shows, in route order. */
  meanings: readonly Meaning[];
  progressMap: ProgressMap;
  /** Phrases that an outdated French pack has no clips for. */
  unplayablePhraseIds?: readonly string[];
  random: RandomSource;
};

function getSelectionWeight(meaning: Meaning, phrase: Phrase, progressMap: ProgressMap): number {
  const progress = progressMap.get(phrase.id);
  if (isRecentMiss(progress)) return SELECTION_WEIGHTS.recentMiss;
  if (isMastered(progress)) return SELECTION_WEIGHTS.mastered;
  return meaning.isEssential ? SELECTION_WEIGHTS.essential : SELECTION_WEIGHTS.unmastered;
}

function selectChoices(answer: Meaning, { meanings, random }: QuestionSource): Meaning[] {
  const otherMembers = meanings.filter(
    (meaning) => meaning.choiceGroupId === answer.choiceGroupId && meaning !== answer,
  );
  return shuffleItems([answer, ...sampleUniform(otherMembers, DISTRACTOR_COUNT, random)], random);
}

/** Draws up to `count` questions with distinct meanings from `candidates`, weak phrases first. */
export function drawQuestions(
  source: QuestionSource,
  candidates: readonly Meaning[],
  count: number,
  isPhraseAllowed: (phrase: Phrase) => boolean = () => true,
): Question[] {
  const { progressMap, random, unplayablePhraseIds = [] } = source;
  const wordings = candidates.flatMap((meaning) =>
    sampleWeighted(
      meaning.phrases.filter(
        (phrase) => isPhraseAllowed(phrase) && !unplayablePhraseIds.includes(phrase.id),
      ),
      1,
      (phrase) => getSelectionWeight(meaning, phrase, progressMap),
      random,
    ).map((phrase) => ({ meaning, phrase })),
  );
  return sampleWeighted(
    wordings,
    count,
    ({ meaning, phrase }) => getSelectionWeight(meaning, phrase, progressMap),
    random,
  ).map((wording) => ({ ...wording, choices: selectChoices(wording.meaning, source) }));
}

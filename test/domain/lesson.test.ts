import fc from 'fast-check';

import { getInstructions } from '../../src/data/content';
import { LEVELS, type Meaning } from '../../src/domain/content';
import { planLesson } from '../../src/domain/lesson';
import { applyAnswer, INITIAL_PROGRESS, type PhraseProgress } from '../../src/domain/mastery';
import { generateQuiz } from '../../src/domain/quiz';
import {
  createSource,
  listPhraseIds,
  MASTERED_PROGRESS,
  MISSED_PROGRESS,
  PROPERTY_OPTIONS,
} from './questionSource';

const instructions = getInstructions('G2');

function createProgressMap(meanings: Meaning[], progress: PhraseProgress) {
  return new Map(
    meanings.flatMap(({ phrases }) => phrases.map(({ id }) => [id, progress] as const)),
  );
}

test.each(LEVELS)('%s lessons teach every essential first, whatever the answers', (level) => {
  const meanings = getInstructions(level);
  const expectedIds = [
    ...meanings.filter((meaning) => meaning.isEssential),
    ...meanings.filter((meaning) => !meaning.isEssential),
  ].map(({ id }) => id);

  fc.assert(
    fc.property(fc.infiniteStream(fc.boolean()), (outcomes) => {
      const progressMap = new Map<string, PhraseProgress>();
      const source = createSource(level, { progressMap });
      const taughtIds: string[] = [];

      for (let lessonIndex = 0; lessonIndex < meanings.length / 6; lessonIndex += 1) {
        const { cards, quizPhraseIds: phraseIds } = planLesson(meanings, progressMap);
        taughtIds.push(...cards.map(({ meaning }) => meaning.id));
        const questions = generateQuiz(source, { itemCount: phraseIds.length, phraseIds });
        for (const phraseId of listPhraseIds(questions)) {
          const answer = { isCorrect: outcomes.next().value, answeredAt: lessonIndex };
          progressMap.set(
            phraseId,
            applyAnswer(progressMap.get(phraseId) ?? INITIAL_PROGRESS, answer),
          );
        }
      }

      expect(taughtIds).toEqual(expectedIds);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 10 },
  );
});

test('the quiz has the six cards and the four oldest misses', () => {
  const missedIds = instructions.slice(-6).map(({ phrases }) => phrases[0].id);
  const progressMap = new Map(
    missedIds.map((id, index) => [id, { ...MISSED_PROGRESS, lastSeenAt: 100 - index }]),
  );

  const { cards, quizPhraseIds } = planLesson(instructions, progressMap);

  expect(cards).toHaveLength(6);
  expect(quizPhraseIds).toEqual([...listPhraseIds(cards), ...missedIds.slice(2).reverse()]);
});

test('a meaning that is marked as known is not taught', () => {
  const { meaning, phrase } = planLesson(instructions, new Map()).cards[0]!;
  const progressMap = new Map([[phrase.id, { ...INITIAL_PROGRESS, isKnown: true }]]);

  const { cards } = planLesson(instructions, progressMap);

  expect(cards.map((card) => card.meaning.id)).not.toContain(meaning.id);
});

test('unmastered wordings follow once every meaning has been met', () => {
  const progressMap = createProgressMap(instructions, MASTERED_PROGRESS);
  progressMap.delete('turn_left_at_lights_2');

  expect(listPhraseIds(planLesson(instructions, progressMap).cards)).toEqual([
    'turn_left_at_lights_2',
  ]);
});

test('the lesson is empty once every phrase is mastered', () => {
  expect(planLesson(instructions, createProgressMap(instructions, MASTERED_PROGRESS))).toEqual({
    cards: [],
    quizPhraseIds: [],
  });
});

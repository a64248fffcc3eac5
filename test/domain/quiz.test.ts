import { getInstructions, getMeanings } from '../../src/data/content';
import { getSectionIds, LEVELS } from '../../src/domain/content';
import { generateQuiz, generateSignalQuiz } from '../../src/domain/quiz';
import { createSource, listPhraseIds, MASTERED_PROGRESS, MISSED_PROGRESS } from './questionSource';

test('the same seed gives the same quiz', () => {
  expect(generateQuiz(createSource('G'), { itemCount: 10 })).toEqual(
    generateQuiz(createSource('G'), { itemCount: 10 }),
  );
});

test.each(getSectionIds('G2'))('a 20-item quiz of %s stays in that section', (sectionId) => {
  const questions = generateQuiz(createSource('G2'), { itemCount: 20, sectionId });

  expect(questions.map(({ meaning }) => meaning.collectionId)).toEqual(Array(20).fill(sectionId));
});

test('a quiz of phraseIds asks those that exist, one for each meaning', () => {
  const phraseIds = ['turn_left_at_lights_1', 'turn_left_at_lights_2', 'removed_phrase_1'];

  const questions = generateQuiz(createSource('G2'), { itemCount: 10, phraseIds });

  expect(questions).toHaveLength(1);
  expect(phraseIds).toContain(questions[0]?.phrase.id);
});

test('a quiz never asks an unplayable phrase', () => {
  const source = createSource('G2', { unplayablePhraseIds: ['turn_left_at_lights_1'] });

  expect(generateQuiz(source, { itemCount: 10, phraseIds: ['turn_left_at_lights_1'] })).toEqual([]);
});

test.each(LEVELS)('%s quizzes favour misses, then essentials, then unmastered phrases', (level) => {
  const instructions = getInstructions(level);
  const missed = instructions.filter((_, index) => index % 10 === 0);
  const mastered = instructions.filter((_, index) => index % 10 === 1);
  const unseen = instructions.filter((_, index) => index % 10 > 1);
  const progressMap = new Map([
    ...missed.flatMap(({ phrases }) => phrases.map(({ id }) => [id, MISSED_PROGRESS] as const)),
    ...mastered.flatMap(({ phrases }) => phrases.map(({ id }) => [id, MASTERED_PROGRESS] as const)),
  ]);
  const source = createSource(level, { progressMap });
  const questions = Array.from({ length: 500 }, () =>
    generateQuiz(source, { itemCount: 10 }),
  ).flat();

  const drawRates = [
    missed,
    unseen.filter((meaning) => meaning.isEssential),
    unseen.filter((meaning) => !meaning.isEssential),
    mastered,
  ].map(
    (group) => questions.filter(({ meaning }) => group.includes(meaning)).length / group.length,
  );

  drawRates.slice(1).forEach((rate, index) => expect(rate * 1.5).toBeLessThan(drawRates[index]!));
});

test('a missed wording is drawn more often than the other wordings of its meaning', () => {
  const phraseIds = ['turn_left_at_lights_1', 'turn_left_at_lights_2'];
  const progressMap = new Map([['turn_left_at_lights_2', MISSED_PROGRESS]]);
  const source = createSource('G2', { progressMap });

  const drawnIds = Array.from({ length: 200 }, () =>
    listPhraseIds(generateQuiz(source, { itemCount: 1, phraseIds })),
  ).flat();

  expect(drawnIds.filter((id) => id === 'turn_left_at_lights_2').length).toBeGreaterThan(140);
});

test('a signal quiz asks ten examiner gestures with four choices each', () => {
  const questions = generateSignalQuiz(createSource('G2'));

  expect(questions.map(({ meaning, choices }) => [meaning.kind, choices.length])).toEqual(
    Array(10).fill(['signal', 4]),
  );
});

test("a signal quiz never asks the driver's arm signals", () => {
  const armPhraseIds = getMeanings('G2', 'signals')
    .filter((meaning) => meaning.signalType === 'driver_arm')
    .map(({ phrases }) => phrases[0].id);

  expect(generateSignalQuiz(createSource('G2'), armPhraseIds)).toEqual([]);
});

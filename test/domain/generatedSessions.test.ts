import { readTranslations } from '../../scripts/content/readLanguage';
import { ALL_MEANINGS } from '../../src/data/content';
import { LEVELS, SECTION_IDS, type Level, type Meaning } from '../../src/domain/content';
import { DRILL_LENGTH, generateDrill } from '../../src/domain/drill';
import { generateFullTest, getFullTestLength } from '../../src/domain/fullTest';
import { MEANING_LANGUAGES } from '../../src/domain/languages';
import type { Question, QuestionSource } from '../../src/domain/questions';
import { generateQuiz } from '../../src/domain/quiz';
import { createSource, listPhraseIds } from './questionSource';

const SESSION_COUNT = 1000;
const MAXIMUM_GUESS_RATE = 0.32;

type ChoiceScorer = (choice: Meaning, index: number, choices: Meaning[]) => number;

const WORD_SETS = new Map(
  ALL_MEANINGS.map(({ id, sourceText }) => [id, new Set(sourceText.toLowerCase().match(/\w+/g))]),
);

/** Sums the Jaccard similarity of the words of `choice` to those of each other choice. */
function getCentrality(choice: Meaning, choices: Meaning[]): number {
  const words = [...WORD_SETS.get(choice.id)!];
  return choices
    .filter((other) => other !== choice)
    .reduce((sum, other) => {
      const otherWords = WORD_SETS.get(other.id)!;
      const sharedCount = words.filter((word) => otherWords.has(word)).length;
      return sum + sharedCount / (words.length + otherWords.size - sharedCount);
    }, 0);
}

const GUESSING_STRATEGIES: [string, ChoiceScorer][] = [
  ['most central choice', (choice, _index, choices) => getCentrality(choice, choices)],
  ['odd one out', (choice, _index, choices) => -getCentrality(choice, choices)],
  ['longest choice', (choice) => choice.sourceText.length],
  ['shortest choice', (choice) => -choice.sourceText.length],
  ...[0, 1, 2, 3].map((position): [string, ChoiceScorer] => [
    `choice at index ${position}`,
    (_choice, index) => Number(index === position),
  ]),
];

/** Returns the expected score of always taking the top-scoring choice; a tie splits the point. */
function calculateGuessRate(questions: Question[], scoreChoice: ChoiceScorer): number {
  const expectedCorrectCount = questions.reduce((sum, { meaning, choices }) => {
    const scores = choices.map(scoreChoice);
    const topScore = Math.max(...scores);
    const guesses = choices.filter((_, index) => topScore - scores[index]! < 1e-9);
    return sum + (guesses.includes(meaning) ? 1 / guesses.length : 0);
  }, 0);
  return expectedCorrectCount / questions.length;
}

function isInRouteOrder(questions: Question[]): boolean {
  return questions.slice(1).every(({ meaning }, index) => {
    const previous = questions[index]!.meaning;
    const sectionIds: readonly string[] = SECTION_IDS;
    return previous.collectionId === meaning.collectionId
      ? previous.sortOrder <= meaning.sortOrder
      : sectionIds.indexOf(previous.collectionId) < sectionIds.indexOf(meaning.collectionId);
  });
}

function hasValidChoices({ meaning, choices }: Question, level: Level): boolean {
  return (
    choices.length === 4 &&
    new Set(choices).size === 4 &&
    choices.includes(meaning) &&
    choices.every(
      (choice) => choice.choiceGroupId === meaning.choiceGroupId && choice.levels.includes(level),
    )
  );
}

describe.each(LEVELS)('at level %s', (level) => {
  describe.each([
    {
      mode: 'quiz',
      itemCount: 10,
      generateSession: (source: QuestionSource) => generateQuiz(source, { itemCount: 10 }),
    },
    { mode: 'full test', itemCount: getFullTestLength(level), generateSession: generateFullTest },
    {
      mode: 'drill',
      itemCount: DRILL_LENGTH,
      generateSession: (source: QuestionSource) => generateDrill(source, level),
    },
  ])(`${SESSION_COUNT} seeded sessions of the $mode`, ({ mode, itemCount, generateSession }) => {
    const source = createSource(level);
    const sessions = Array.from({ length: SESSION_COUNT }, () => generateSession(source));
    const questions = sessions.flat();

    test(`have ${itemCount} items each`, () => {
      expect(new Set(sessions.map((session) => session.length))).toEqual(new Set([itemCount]));
    });

    test('offer the answer among four distinct choices of its group', () => {
      const invalidQuestions = questions.filter((question) => !hasValidChoices(question, level));

      expect(listPhraseIds(invalidQuestions)).toEqual([]);
    });

    test('repeat no meaning', () => {
      const sessionsWithRepeat = sessions.filter(
        (session) => new Set(session.map(({ meaning }) => meaning.id)).size < session.length,
      );

      expect(sessionsWithRepeat.map(listPhraseIds)).toEqual([]);
    });

    test('ask instructions of every section, with the highway at level G only', () => {
      const expectedIds = SECTION_IDS.filter((id) => id !== 'highway' || level === 'G');

      expect(new Set(questions.map(({ meaning }) => meaning.collectionId))).toEqual(
        new Set(expectedIds),
      );
    });

    test.each(GUESSING_STRATEGIES)('do not reward guessing the %s', (_name, scoreChoice) => {
      expect(calculateGuessRate(questions, scoreChoice)).toBeLessThanOrEqual(MAXIMUM_GUESS_RATE);
    });

    if (mode !== 'drill') {
      test.each(MEANING_LANGUAGES)('do not reward guessing the longest %s text', (language) => {
        const translations = readTranslations(language);

        const guessRate = calculateGuessRate(questions, ({ id }) => translations[id]!.text.length);

        expect(guessRate).toBeLessThanOrEqual(MAXIMUM_GUESS_RATE);
      });
    }

    if (mode !== 'quiz') {
      test('are in route order', () => {
        const unorderedSessions = sessions.filter((session) => !isInRouteOrder(session));

        expect(unorderedSessions.map(listPhraseIds)).toEqual([]);
      });

      test('have a picture on every choice', () => {
        const unpicturedQuestions = questions.filter(({ choices }) =>
          choices.some((choice) => choice.illustrationId === null),
        );

        expect(listPhraseIds(unpicturedQuestions)).toEqual([]);
      });
    }
  });
});

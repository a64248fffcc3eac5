import { getMeanings } from '../src/data/content';
import { insertAttemptItem, writeAttempt } from '../src/db/attempts';
import { migrateDatabase } from '../src/db/migrations';
import { writePhraseProgress } from '../src/db/phraseProgress';
import { deleteAllProgress } from '../src/db/reset';
import { writeStudyDay } from '../src/db/studyDays';
import { countCorrect } from '../src/domain/attempt';
import { getSectionIds } from '../src/domain/content';
import { generateFullTest, isPassingScore } from '../src/domain/fullTest';
import { addDays, toLocalDate } from '../src/domain/localDate';
import { INITIAL_PROGRESS } from '../src/domain/mastery';
import { generateQuiz, QUICK_QUIZ_LENGTH } from '../src/domain/quiz';
import type { Database } from '../src/services/database';

const HOUR_MS = 60 * 60 * 1000;
const MAX_STUDY_DAY_COUNT = 3650;
const SECTION_MASTERY_RATIOS = [0.82, 0.55, 0.34, 0.2, 0.12, 0.05];
const ITEMS_BY_DAY_OFFSET = [6, 20, 12, 10, 30, 0, 14, 10, 25, 10, 4, 10, 10, 35, 10, 0, 0, 10, 7];

function writeMastery(database: Database, timestamp: number): void {
  const mastered = {
    ...INITIAL_PROGRESS,
    seenCount: 3,
    correctCount: 3,
    isLastAnswerCorrect: true,
    lastSeenAt: timestamp,
  };
  getSectionIds('G2').forEach((sectionId, index) => {
    const phrases = getMeanings('G2', sectionId).flatMap((meaning) => meaning.phrases);
    for (const { id } of phrases.slice(0, phrases.length * (SECTION_MASTERY_RATIOS[index] ?? 0))) {
      writePhraseProgress(database, 'en', id, mastered);
    }
  });
}

function writeAttempts(database: Database, timestamp: number, attemptCount: number): void {
  const source = { meanings: getMeanings('G2'), progressMap: new Map(), random: Math.random };
  const fullTest = generateFullTest(source);
  const quiz = generateQuiz(source, { itemCount: QUICK_QUIZ_LENGTH });

  for (let index = 0; index < attemptCount; index += 1) {
    const isFullTest = index % 2 === 0;
    const missInterval = 7 - (index % 5);
    const items = (isFullTest ? fullTest : quiz).map(({ meaning, phrase, choices }, itemIndex) => {
      const isCorrect = (itemIndex + 1) % missInterval !== 0;
      const chosenId = (isCorrect ? meaning : choices.find((choice) => choice !== meaning))!.id;
      return { itemIndex, phraseId: phrase.id, chosenId, isCorrect, responseMs: 1800 };
    });
    const id = `demo-${index}`;
    const finishedAt = timestamp - index * 9 * HOUR_MS;
    const correctCount = countCorrect(items);
    writeAttempt(database, {
      id,
      mode: isFullTest ? 'full' : 'quiz',
      level: 'G2',
      language: 'en',
      startedAt: finishedAt - HOUR_MS / 10,
      finishedAt,
      totalCount: items.length,
      correctCount,
      repeatsUsed: isFullTest ? 1 : 0,
      isPassed: isFullTest ? isPassingScore(correctCount, items.length) : null,
      isPicturesOnly: false,
    });
    items.forEach((item) => insertAttemptItem(database, id, item));
  }
}

/** Replaces the stored progress with that of a G2 learner who has made `attemptCount` attempts. */
export function writeDemoProgress(
  database: Database,
  timestamp: number,
  attemptCount: number,
): void {
  migrateDatabase(database);
  deleteAllProgress(database);
  database.runTransaction(() => {
    writeMastery(database, timestamp);
    writeAttempts(database, timestamp, attemptCount);
    for (let offset = 0; offset < Math.min(attemptCount * 3, MAX_STUDY_DAY_COUNT); offset += 1) {
      const itemsAnswered = ITEMS_BY_DAY_OFFSET[offset % ITEMS_BY_DAY_OFFSET.length] ?? 0;
      const date = addDays(toLocalDate(timestamp), -offset);
      if (itemsAnswered > 0) writeStudyDay(database, date, itemsAnswered);
    }
  });
}

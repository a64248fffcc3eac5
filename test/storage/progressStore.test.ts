import { readFinishedAttempts } from '../../src/db/attempts';
import { createProgressStore } from '../../src/store/progressStore';
import { createTestDatabase } from '../support/testDatabase';

const TABLES = ['attempt', 'attempt_item', 'phrase_progress', 'speak_attempt', 'study_day'];

const ATTEMPT = {
  id: 'attempt-1',
  mode: 'full',
  level: 'G2',
  language: 'en',
  startedAt: 1000,
  finishedAt: 2000,
  totalCount: 3,
  correctCount: 3,
  repeatsUsed: 0,
  isPassed: true,
  isPicturesOnly: false,
};

const ANSWERS = [0, 1, 2].map((itemIndex) => ({
  itemIndex,
  phraseId: `phrase_${itemIndex}`,
  chosenId: 'meaning',
  isCorrect: true,
  responseMs: 900,
  answeredAt: 1500,
  date: '2027-01-11',
}));

const SPEAK_ATTEMPT = {
  id: 'speak-1',
  phraseId: 'say_repeat_1',
  language: 'en',
  spokenAt: 1000,
  transcript: `I don't know'); DROP TABLE attempt; --`,
  score: 0,
  isPassed: false,
};

// One write for the attempt, and three for each answer.
const WRITE_NUMBERS = Array.from({ length: 1 + 3 * ANSWERS.length }, (_, index) => index + 1);

const readTables = (database) => TABLES.map((table) => database.getRows(`SELECT * FROM ${table}`));

test.each(WRITE_NUMBERS)(
  'a failure at write %i of an attempt stores nothing',
  async (failingWriteNumber) => {
    let writeCount = 0;
    const database = await createTestDatabase({
      onBeforeWrite() {
        writeCount += 1;
        if (writeCount === failingWriteNumber) throw new Error('disk I/O error');
      },
    });
    const store = createProgressStore(database);
    const initialState = store.getState();

    expect(() => initialState.saveAnswers(ATTEMPT, ANSWERS)).toThrow('disk I/O error');
    expect(readTables(database).flat()).toEqual([]);
    expect(store.getState()).toBe(initialState);
  },
);

test.each(TABLES)('a reset that fails at table %s deletes nothing', async (table) => {
  const database = await createTestDatabase();
  const actions = createProgressStore(database).getState();
  actions.saveAnswers(ATTEMPT, ANSWERS);
  actions.saveSpeakAttempt(SPEAK_ATTEMPT);
  const storedRows = readTables(database);
  database.execute(
    `CREATE TRIGGER fault BEFORE DELETE ON ${table} BEGIN SELECT RAISE(ABORT, 'fault'); END`,
  );

  expect(() => actions.resetProgress()).toThrow('fault');
  expect(readTables(database)).toEqual(storedRows);
});

test('an answer cannot be stored twice', async () => {
  const store = createProgressStore(await createTestDatabase());
  store.getState().saveAnswers(ATTEMPT, ANSWERS);
  expect(() => store.getState().saveAnswers(ATTEMPT, ANSWERS)).toThrow();
  expect(store.getState().studyDays).toEqual([{ date: '2027-01-11', itemsAnswered: 3 }]);
});

test('a transcript with quotes is stored as text', async () => {
  const database = await createTestDatabase();
  createProgressStore(database).getState().saveSpeakAttempt(SPEAK_ATTEMPT);
  expect(database.getRows('SELECT transcript FROM speak_attempt')).toEqual([
    { transcript: SPEAK_ATTEMPT.transcript },
  ]);
});

test('pages of attempts that finished at the same instant neither overlap nor skip', async () => {
  const database = await createTestDatabase();
  const actions = createProgressStore(database).getState();
  for (const id of ['a', 'b', 'c']) actions.saveAnswers({ ...ATTEMPT, id }, []);

  const firstPage = readFinishedAttempts(database, { limit: 2 });
  const secondPage = readFinishedAttempts(database, { limit: 2, after: firstPage.at(-1) });
  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});

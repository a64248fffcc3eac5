import fc from 'fast-check';

import { generateQuiz } from '../../src/domain/quiz';
import {
  createSession,
  getCurrentAnswer,
  reduceSession,
  type SessionEvent,
  type SessionState,
} from '../../src/domain/session';
import { createSource, PROPERTY_OPTIONS } from './questionSource';

const questions = generateQuiz(createSource('G2'), { itemCount: 7 });
const spareQuestion = questions.pop()!;
const initialState = createSession(questions, 0);

const HEARD: SessionEvent = { type: 'endClip', status: 'heard' };
const INTERRUPTED: SessionEvent = { type: 'endClip', status: 'interrupted' };
const UNPLAYABLE: SessionEvent = { type: 'endClip', status: 'unplayable' };
const ADVANCE: SessionEvent = { type: 'advance' };
const RESTART: SessionEvent = { type: 'restartClip' };
const REPLACE: SessionEvent = { type: 'replace', question: spareQuestion };

function createAnswer(chosenId: string | null, date = '2027-03-01'): SessionEvent {
  return { type: 'answer', chosenId, date };
}

const CORRECT = createAnswer(questions[0]!.meaning.id);
const TIMEOUT = createAnswer(null);

/** Applies `events` one second apart, each to the current item unless `itemIndex` is given. */
function applyEvents(events: SessionEvent[], itemIndex?: number): SessionState {
  return events.reduce(
    (state, event, index) =>
      reduceSession(state, {
        ...event,
        itemIndex: itemIndex ?? state.itemIndex,
        timestamp: (index + 1) * 1000,
      }),
    initialState,
  );
}

test('six correct answers score six and finish the session', () => {
  const state = applyEvents(
    questions.flatMap(({ meaning }) => [HEARD, createAnswer(meaning.id), ADVANCE]),
  );

  expect(state.answers.map((answer) => answer.isCorrect)).toEqual(Array(6).fill(true));
  expect(state.isFinished).toBe(true);
});

test('an answer is graded by id and timed from the end of the clip', () => {
  const { choices, meaning, phrase } = questions[0]!;
  const chosenId = choices.find((choice) => choice !== meaning)!.id;

  expect(getCurrentAnswer(applyEvents([HEARD, createAnswer(chosenId)]))).toMatchObject({
    phraseId: phrase.id,
    chosenId,
    isCorrect: false,
    responseMs: 1000,
  });
});

test('a double tap answers once and skips nothing', () => {
  const state = applyEvents([CORRECT, CORRECT, ADVANCE, ADVANCE, CORRECT], 0);

  expect(state).toMatchObject({ itemIndex: 1, status: 'presenting', answers: [{ itemIndex: 0 }] });
});

test.each([
  ['tap', [CORRECT, TIMEOUT], true],
  ['timeout', [TIMEOUT, CORRECT], false],
])('only the %s counts when it comes first', (_name, events, isCorrect) => {
  expect(applyEvents([HEARD, ...events]).answers).toMatchObject([{ isCorrect }]);
});

test('a late audio event does not reopen an answered item', () => {
  expect(applyEvents([CORRECT, HEARD]).status).toBe('answered');
});

test.each([ADVANCE, REPLACE, RESTART])('a heard item ignores $type', (event) => {
  expect(applyEvents([HEARD, event])).toEqual(applyEvents([HEARD]));
});

test('an unplayable item is passed without a score', () => {
  expect(applyEvents([UNPLAYABLE, CORRECT, ADVANCE])).toMatchObject({ itemIndex: 1, answers: [] });
});

test('an interrupted clip can restart', () => {
  expect(applyEvents([INTERRUPTED, RESTART]).status).toBe('presenting');
});

test('a replacement takes the index of the discarded question', () => {
  expect(applyEvents([INTERRUPTED, REPLACE])).toMatchObject({
    status: 'presenting',
    questions: [spareQuestion, ...questions.slice(1)],
    discardedQuestions: [questions[0]],
  });
});

test('consecutive failures accumulate until a clip plays', () => {
  const failures = [UNPLAYABLE, REPLACE, UNPLAYABLE, ADVANCE];

  expect(applyEvents(failures).consecutiveFailureCount).toBe(2);
  expect(applyEvents([...failures, HEARD]).consecutiveFailureCount).toBe(0);
});

test('each answer of a quiz across midnight keeps its own date', () => {
  const dates = ['2027-03-01', '2027-03-02'];

  const { answers } = applyEvents(dates.flatMap((date) => [createAnswer(null, date), ADVANCE]));

  expect(answers.map(({ date }) => date)).toEqual(dates);
});

test('a session without questions is finished', () => {
  expect(createSession([], 0).isFinished).toBe(true);
});

test('no sequence of events answers an item twice or leaves the question range', () => {
  const event = fc.constantFrom(HEARD, INTERRUPTED, UNPLAYABLE, ADVANCE, RESTART, CORRECT, TIMEOUT);
  fc.assert(
    fc.property(fc.array(event, { maxLength: 100, size: 'max' }), (events) => {
      const { answers, itemIndex } = applyEvents(events);

      expect(new Set(answers.map((answer) => answer.itemIndex)).size).toBe(answers.length);
      expect(itemIndex).toBeLessThan(questions.length);
    }),
    PROPERTY_OPTIONS,
  );
});

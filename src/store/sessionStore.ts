import { createStore, type StoreApi } from 'zustand/vanilla';

import { countCorrect, type Attempt } from '../domain/attempt';
import { isPassingScore } from '../domain/fullTest';
import { toLocalDate } from '../domain/localDate';
import type { Question } from '../domain/questions';
import {
  createSession,
  reduceSession,
  type SessionEvent,
  type SessionState,
} from '../domain/session';
import type { AppRuntime } from './appRuntime';

export type AttemptSetup = Pick<Attempt, 'mode' | 'level' | 'language' | 'isPicturesOnly'>;

export type SessionStoreState = {
  session: SessionState;
  attempt: Attempt;
  hasSaveError: boolean;
  dispatchEvent(itemIndex: number, event: SessionEvent): void;
  /** `chosenId` is null when the response window closes. */
  submitAnswer(itemIndex: number, chosenId: string | null): void;
  addRepeatsUsed(delta: 1 | -1): void;
  /** Stores what is not stored yet. It runs after each answer, and again on a retry. */
  saveAttempt(): void;
};

function scoreAttempt(attempt: Attempt, session: SessionState, timestamp: number): Attempt {
  const totalCount = session.answers.length;
  const correctCount = countCorrect(session.answers);
  const hasVerdict = session.isFinished && attempt.mode === 'full';
  return {
    ...attempt,
    totalCount,
    correctCount,
    finishedAt: session.isFinished ? timestamp : null,
    isPassed: hasVerdict ? isPassingScore(correctCount, totalCount) : null,
  };
}

export function createSessionStore(
  { services, progressStore }: AppRuntime,
  setup: AttemptSetup,
  questions: Question[],
): StoreApi<SessionStoreState> {
  const { clock, device, crashReporter } = services;
  const startedAt = clock.getTimestamp();
  let savedAnswerCount = 0;

  return createStore((set, get) => ({
    session: createSession(questions, startedAt),
    attempt: {
      ...setup,
      id: device.createUuid(),
      startedAt,
      finishedAt: null,
      totalCount: 0,
      correctCount: 0,
      repeatsUsed: 0,
      isPassed: null,
    },
    hasSaveError: false,

    dispatchEvent(itemIndex, event) {
      const timestamp = clock.getTimestamp();
      const session = reduceSession(get().session, { ...event, itemIndex, timestamp });
      if (session === get().session) return;

      set({ session, attempt: scoreAttempt(get().attempt, session, timestamp) });
      if (event.type === 'answer' || session.isFinished) get().saveAttempt();
    },

    submitAnswer(itemIndex, chosenId) {
      const date = toLocalDate(clock.getTimestamp());
      get().dispatchEvent(itemIndex, { type: 'answer', chosenId, date });
    },

    addRepeatsUsed(delta) {
      const { attempt } = get();
      set({ attempt: { ...attempt, repeatsUsed: attempt.repeatsUsed + delta } });
    },

    saveAttempt() {
      const { attempt, session } = get();
      // A full test that is quit must leave nothing behind.
      const isDeferred = attempt.mode === 'full' && !session.isFinished;
      if (isDeferred || session.answers.length === 0) return;
      try {
        progressStore.getState().saveAnswers(attempt, session.answers.slice(savedAnswerCount));
        savedAnswerCount = session.answers.length;
        set({ hasSaveError: false });
      } catch (error) {
        crashReporter.reportError(error);
        set({ hasSaveError: true });
      }
    },
  }));
}

import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { getMeanings } from '../data/content';
import type { SessionMode } from '../domain/attempt';
import type { Question, QuestionSource } from '../domain/questions';
import { getCurrentAnswer } from '../domain/session';
import { createSessionStore } from '../store/sessionStore';
import { useHeardLanguage, useProfile, useUnplayablePhraseIds } from './useProfile';
import { useRuntime } from './useRuntime';

type Options = {
  mode: SessionMode;
  generateQuestions: (source: QuestionSource) => Question[];
  isPicturesOnly?: boolean;
};

export type Session = ReturnType<typeof useSession>;

/** Starts a session on mount. Its level, language and questions do not change afterwards. */
export function useSession({ mode, generateQuestions, isPicturesOnly = false }: Options) {
  const runtime = useRuntime();
  const { device } = runtime.services;
  const level = useProfile().testLevel;
  const language = useHeardLanguage();
  const unplayablePhraseIds = useUnplayablePhraseIds();

  const [{ store, source }] = useState(() => {
    const source: QuestionSource = {
      meanings: getMeanings(level),
      progressMap: runtime.progressStore.getState().progressMaps[language],
      unplayablePhraseIds,
      random: Math.random,
    };
    const setup = { mode, level, language, isPicturesOnly };
    return { source, store: createSessionStore(runtime, setup, generateQuestions(source)) };
  });
  const { session: state, ...attemptState } = useStore(store);
  const answer = getCurrentAnswer(state);
  const lastAnswer = state.answers.at(-1);

  useEffect(() => {
    if (!lastAnswer) return;
    // The full test gives no feedback before its result.
    if (mode === 'full') device.playHaptic('selection');
    else device.playHaptic(lastAnswer.isCorrect ? 'success' : 'error');
  }, [device, mode, lastAnswer]);

  return {
    ...state,
    ...attemptState,
    source,
    answer,
    /** Undefined once the session is finished. */
    question: state.isFinished ? undefined : state.questions[state.itemIndex],
  };
}

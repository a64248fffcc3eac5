import { useEffect, useRef, useState } from 'react';

import { generateDrill, RESPONSE_WINDOW_MS } from '../../domain/drill';
import { useInstructionPlayback } from '../../hooks/useInstructionPlayback';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useRuntime';
import { useSession, type Session } from '../../hooks/useSession';

export const FEEDBACK_DURATIONS_MS = { correct: 800, incorrect: 2000, unplayable: 3500 };

/** Submits a miss when the window has been open for `RESPONSE_WINDOW_MS`, pauses excluded. */
function useResponseWindow({ itemIndex, submitAnswer }: Session, isOpen: boolean): void {
  const { clock } = useServices();
  const elapsedMsByItem = useRef(new Map<number, number>());

  useEffect(() => {
    if (!isOpen) return;
    const elapsedTimes = elapsedMsByItem.current;
    const elapsedMs = elapsedTimes.get(itemIndex) ?? 0;
    const openedAt = clock.getTimestamp();
    const timer = setTimeout(() => submitAnswer(itemIndex, null), RESPONSE_WINDOW_MS - elapsedMs);
    return () => {
      clearTimeout(timer);
      elapsedTimes.set(itemIndex, elapsedMs + clock.getTimestamp() - openedAt);
    };
  }, [clock, isOpen, itemIndex, submitAnswer]);
}

function getFeedbackDurationMs({ status, answer }: Session): number | null {
  if (status === 'unplayable') return FEEDBACK_DURATIONS_MS.unplayable;
  if (!answer) return null;
  return answer.isCorrect ? FEEDBACK_DURATIONS_MS.correct : FEEDBACK_DURATIONS_MS.incorrect;
}

export function useDrill() {
  const { device } = useServices();
  const { testLevel, defaultVoice, defaultSpeed } = useProfile();
  const session = useSession({
    mode: 'drill',
    generateQuestions: (source) => generateDrill(source, testLevel),
  });
  const { stopClip } = useInstructionPlayback(session, defaultVoice, defaultSpeed);
  const [isPauseRequested, setIsPauseRequested] = useState(false);

  const { itemIndex, status, dispatchEvent } = session;
  const isPaused = isPauseRequested || status === 'interrupted';
  const isWindowOpen = status === 'heard' && !isPaused;
  useResponseWindow(session, isWindowOpen);

  const feedbackDurationMs = isPaused ? null : getFeedbackDurationMs(session);
  useEffect(() => {
    if (feedbackDurationMs === null) return;
    const timer = setTimeout(
      () => dispatchEvent(itemIndex, { type: 'advance' }),
      feedbackDurationMs,
    );
    return () => clearTimeout(timer);
  }, [feedbackDurationMs, itemIndex, dispatchEvent]);

  useEffect(
    () =>
      device.subscribeToAppState((isForeground) => {
        if (!isForeground) setIsPauseRequested(true);
      }),
    [device],
  );

  function pauseDrill() {
    setIsPauseRequested(true);
    stopClip();
  }

  function resumeDrill() {
    setIsPauseRequested(false);
    dispatchEvent(itemIndex, { type: 'restartClip' });
  }

  return { session, isPaused, isWindowOpen, pauseDrill, resumeDrill };
}

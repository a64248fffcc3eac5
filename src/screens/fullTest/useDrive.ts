import { useRef, useState } from 'react';

import { VOICES } from '../../domain/clip';
import {
  CONSECUTIVE_FAILURE_LIMIT,
  generateFullTest,
  REPEAT_REQUEST_LIMIT,
} from '../../domain/fullTest';
import { shuffleItems } from '../../domain/random';
import { drawReplacement } from '../../domain/route';
import { STATUS_BY_OUTCOME, useInstructionPlayback } from '../../hooks/useInstructionPlayback';
import { useSession } from '../../hooks/useSession';

export type Drive = ReturnType<typeof useDrive>;

/** The full test's rules: one examiner, one play, and a limited number of repeat requests. */
export function useDrive(isPicturesOnly: boolean) {
  const session = useSession({ mode: 'full', generateQuestions: generateFullTest, isPicturesOnly });
  const [voice] = useState(() => shuffleItems(VOICES, Math.random)[0]!);
  const { clip, activeClip, playClip } = useInstructionPlayback(session, voice, 'normal');
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isRepeatPending = useRef(false);

  const { itemIndex, dispatchEvent } = session;
  const remainingRepeatCount = REPEAT_REQUEST_LIMIT - session.attempt.repeatsUsed;
  const canRepeat = session.status === 'heard' && !activeClip && remainingRepeatCount > 0;

  async function requestRepeat() {
    if (!clip || !canRepeat || isRepeatPending.current) return;
    isRepeatPending.current = true;
    session.addRepeatsUsed(1);
    const outcome = await playClip(clip);
    isRepeatPending.current = false;

    // A fault refunds the request. The instruction is then replaced, so no replay was free.
    if (outcome === 'interrupted' || outcome === 'failed') {
      session.addRepeatsUsed(-1);
      dispatchEvent(itemIndex, { type: 'endClip', status: STATUS_BY_OUTCOME[outcome] });
    }
  }

  function selectChoice(meaningId: string) {
    session.submitAnswer(itemIndex, meaningId);
    dispatchEvent(itemIndex, { type: 'advance' });
  }

  function resumeDrive() {
    const { source, questions, discardedQuestions } = session;
    const question = drawReplacement(source, questions, itemIndex, discardedQuestions);
    dispatchEvent(itemIndex, { type: 'replace', question });
  }

  return {
    session,
    isAborted: session.consecutiveFailureCount >= CONSECUTIVE_FAILURE_LIMIT,
    remainingRepeatCount,
    canRepeat,
    requestRepeat,
    selectChoice,
    resumeDrive,
  };
}

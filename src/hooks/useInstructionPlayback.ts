import { useEffect, useMemo } from 'react';

import type { Clip, Speed, Voice } from '../domain/clip';
import type { PlaybackOutcome } from '../services/audioPlayer';
import { useClipPlayer, type ClipPlayer } from './useClipPlayer';
import type { Session } from './useSession';

export const STATUS_BY_OUTCOME = {
  finished: 'heard',
  stopped: 'interrupted',
  interrupted: 'interrupted',
  failed: 'unplayable',
} as const satisfies Record<PlaybackOutcome, string>;

export type InstructionPlayback = ClipPlayer & {
  /** The clip of the current question; undefined once the session is finished. */
  clip: Clip | undefined;
};

/** Plays each question of `session` when it is presented, and reports how the clip ended. */
export function useInstructionPlayback(
  session: Session,
  voice: Voice,
  speed: Speed,
): InstructionPlayback {
  const player = useClipPlayer();
  const { playClip, stopClip } = player;
  const { question, itemIndex, dispatchEvent } = session;
  const { language } = session.attempt;
  const isPresenting = session.status === 'presenting';

  const clip = useMemo(
    () => question && { phraseId: question.phrase.id, language, voice, speed },
    [question, language, voice, speed],
  );

  // A replay of the previous question must not continue into the next one or the result.
  useEffect(() => stopClip, [clip, stopClip]);

  useEffect(() => {
    if (!clip || !isPresenting) return;
    void playClip(clip).then((outcome) => {
      dispatchEvent(itemIndex, { type: 'endClip', status: STATUS_BY_OUTCOME[outcome] });
    });
  }, [clip, isPresenting, itemIndex, playClip, dispatchEvent]);

  return { ...player, clip };
}

import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useRef, useState } from 'react';

import type { Clip } from '../domain/clip';
import type { PlaybackOutcome } from '../services/audioPlayer';
import { useRuntime } from './useRuntime';

export type ClipPlayer = {
  /** The clip that this player started, while it plays. */
  activeClip: Clip | null;
  playClip(clip: Clip): Promise<PlaybackOutcome>;
  stopClip(): void;
};

// All screens share one audio player, and a screen may stop only the playback that it started.
let latestPlayback: Promise<PlaybackOutcome> | null = null;

/** Plays one clip at a time, shows the toast when it fails, and stops it when the screen is left. */
export function useClipPlayer(): ClipPlayer {
  const { services, toastStore, packStore } = useRuntime();
  const { audioPlayer } = services;
  const [activeClip, setActiveClip] = useState<Clip | null>(null);
  const activePlayback = useRef<Promise<PlaybackOutcome> | null>(null);

  const playClip = useCallback(
    async (clip: Clip) => {
      const playback = audioPlayer.play(clip);
      activePlayback.current = playback;
      latestPlayback = playback;
      // A transition lets the player start before the button shows that it is playing.
      startTransition(() => setActiveClip(clip));

      const outcome = await playback;
      if (activePlayback.current === playback) {
        activePlayback.current = null;
        setActiveClip(null);
      }
      if (outcome === 'failed') {
        toastStore.getState().showToast('common.toasts.recordingUnavailable');
        if (clip.language === 'fr') void packStore.getState().verify();
      }
      return outcome;
    },
    [audioPlayer, toastStore, packStore],
  );

  const stopClip = useCallback(() => {
    if (activePlayback.current && activePlayback.current === latestPlayback) audioPlayer.stop();
  }, [audioPlayer]);

  useFocusEffect(useCallback(() => stopClip, [stopClip]));

  return { activeClip, playClip, stopClip };
}

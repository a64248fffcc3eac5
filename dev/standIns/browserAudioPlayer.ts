import { Asset } from 'expo-asset';

import { ENGLISH_CLIPS } from '../../assets/audio/clips.generated';
import type { Clip } from '../../src/domain/clip';
import type { AudioPlayer, PlaybackOutcome } from '../../src/services/audioPlayer';
import type { FileStore } from '../../src/services/fileStore';
import { getInstalledClipPath } from '../../src/services/frenchPack/packPaths';
import { previewSettings } from '../previewSettings';
import { subscribeToAppState } from './browserDevice';

async function getClipUrl(clip: Clip, fileStore: FileStore): Promise<string | null> {
  if (previewSettings.getState().audioFault === 'missing') return null;
  if (clip.language === 'en') {
    const asset = ENGLISH_CLIPS[clip.phraseId]?.()[clip.voice][clip.speed];
    return asset ? Asset.fromModule(asset).uri : null;
  }
  const bytes = await fileStore.readBytes(getInstalledClipPath(clip));
  return bytes && URL.createObjectURL(new Blob([bytes], { type: 'audio/mpeg' }));
}

/** Plays the real clips. Each start and end is a performance mark, for the tests and the benchmark. */
export function createBrowserAudioPlayer(fileStore: FileStore): AudioPlayer {
  let endPlayback: ((outcome: PlaybackOutcome) => void) | null = null;

  subscribeToAppState((isForeground) => {
    if (!isForeground) endPlayback?.('interrupted');
  });

  function playClip(clip: Clip): Promise<PlaybackOutcome> {
    endPlayback?.('stopped');
    performance.mark('clip-requested', { detail: clip });
    const audio = new Audio();

    return new Promise((resolve) => {
      const settlePlayback = (outcome: PlaybackOutcome) => {
        if (endPlayback !== settlePlayback) return;
        endPlayback = null;
        audio.pause();
        URL.revokeObjectURL(audio.src);
        performance.mark('clip-ended', { detail: { ...clip, outcome } });
        resolve(outcome);
      };
      endPlayback = settlePlayback;
      audio.onplaying = () => performance.mark('clip-started', { detail: clip });
      audio.onended = () => settlePlayback('finished');
      audio.onerror = () => settlePlayback('failed');

      getClipUrl(clip, fileStore)
        .then((url) => {
          if (endPlayback !== settlePlayback) return;
          if (url === null) return settlePlayback('failed');
          audio.src = url;
          audio.playbackRate = previewSettings.getState().playbackRate;
          return audio.play();
        })
        .catch(() => settlePlayback('failed'));
    });
  }

  return { play: playClip, stop: () => endPlayback?.('stopped') };
}

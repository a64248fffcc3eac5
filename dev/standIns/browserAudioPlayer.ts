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

  function play(clip: Clip): Promise<PlaybackOutcome> {
    endPlayback?.('stopped');
    performance.mark('clip-requested', { detail: clip });
    const audio = new Audio();

    return new Promise((resolve) => {
      const end = (outcome: PlaybackOutcome) => {
        if (endPlayback !== end) return;
        endPlayback = null;
        audio.pause();
        URL.revokeObjectURL(audio.src);
        performance.mark('clip-ended', { detail: { ...clip, outcome } });
        resolve(outcome);
      };
      endPlayback = end;
      audio.onplaying = () => performance.mark('clip-started', { detail: clip });
      audio.onended = () => end('finished');
      audio.onerror = () => end('failed');

      getClipUrl(clip, fileStore)
        .then((url) => {
          if (endPlayback !== end) return;
          if (url === null) return end('failed');
          audio.src = url;
          audio.playbackRate = previewSettings.getState().playbackRate;
          return audio.play();
        })
        .catch(() => end('failed'));
    });
  }

  return { play, stop: () => endPlayback?.('stopped') };
}

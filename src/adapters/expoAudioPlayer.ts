import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioMode,
  type AudioSource,
  type AudioStatus,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import type { Clip } from '../domain/clip';
import type { AudioPlayer, PlaybackOutcome } from '../services/audioPlayer';
import { getInstalledClipPath } from '../services/frenchPack/packPaths';
import { isAppInForeground, subscribeToBackground } from './appState';

// Omitted fields reset. Only `doNotMix` takes iOS out of the quiet mode that recognition leaves.
const AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

// Otherwise iOS deactivates the session 100 ms after a clip, even if recognition has started.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

/** The longest wait for a status event. A playing clip sends one every 500 ms. */
export const STATUS_TIMEOUT_MS = 5000;

/** A clip can report a pause just before it reports its end. */
export const PAUSE_TIMEOUT_MS = 300;

function findSource(clip: Clip): AudioSource | undefined {
  if (clip.language === 'fr') {
    const file = new File(Paths.document, getInstalledClipPath(clip));
    return file.exists ? { uri: file.uri } : undefined;
  }
  // The map has hundreds of entries, so it loads on the first play and not at start-up.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const clips: typeof import('../../assets/audio/clips.generated') = require('../../assets/audio/clips.generated');
  return clips.ENGLISH_CLIPS[clip.phraseId]?.()[clip.voice][clip.speed];
}

/** One clip on one native player. A released player cannot be resumed by the system. */
class Playback {
  private player: ReturnType<typeof createAudioPlayer> | null = null;
  private state: 'loading' | 'playing' | 'paused' | 'settled' = 'loading';
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly unsubscribe = subscribeToBackground(() => this.settle('interrupted'));

  constructor(private readonly onSettled: (outcome: PlaybackOutcome) => void) {}

  async start(clip: Clip): Promise<void> {
    if (!isAppInForeground()) return this.settle('interrupted');
    this.settleAfter(STATUS_TIMEOUT_MS, 'failed');

    // iOS refuses a mode change during a call; `play` then decides the outcome.
    await setAudioModeAsync(AUDIO_MODE).catch(() => undefined);
    if (this.state === 'settled') return;

    const source = findSource(clip);
    if (source === undefined) return this.settle('failed');
    this.player = createAudioPlayer(source, PLAYER_OPTIONS);
    this.player.addListener('playbackStatusUpdate', (status) => this.handleStatus(status));
    try {
      this.player.play();
    } catch {
      // iOS could not activate the audio session, because a call or another app holds it.
      this.settle('interrupted');
    }
  }

  settle(outcome: PlaybackOutcome): void {
    if (this.state === 'settled') return;
    this.state = 'settled';
    clearTimeout(this.timer);
    this.unsubscribe();
    this.onSettled(outcome);

    // On Android, `release` alone keeps the audio focus and leaves the player registered.
    this.player?.pause();
    this.player?.remove();
    this.player?.release();
  }

  private settleAfter(delayMs: number, outcome: PlaybackOutcome): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.settle(outcome), delayMs);
  }

  private handleStatus(status: AudioStatus): void {
    if (status.error) return this.settle('failed');
    if (status.didJustFinish) return this.settle('finished');
    if (this.state === 'paused' || this.state === 'settled') return;

    // While Android buffers, `playing` is the intended state and not the actual one.
    if (status.playing && status.isLoaded) {
      this.state = 'playing';
      this.settleAfter(STATUS_TIMEOUT_MS, 'interrupted');
    } else if (this.state === 'playing' && status.timeControlStatus === 'paused') {
      this.state = 'paused';
      this.settleAfter(PAUSE_TIMEOUT_MS, 'interrupted');
    }
  }
}

export function createExpoAudioPlayer(): AudioPlayer {
  let currentPlayback: Playback | null = null;
  const stop = () => currentPlayback?.settle('stopped');

  return {
    play(clip) {
      stop();
      return new Promise((resolve) => {
        const playback = new Playback(resolve);
        currentPlayback = playback;
        playback.start(clip).catch(() => playback.settle('failed'));
      });
    },
    stop,
  };
}

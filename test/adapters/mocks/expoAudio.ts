import type { AudioMode, AudioPlayerOptions, AudioSource, AudioStatus } from 'expo-audio';

export const nativeAudio = {
  players: [] as MockPlayer[],
  mode: null as Partial<AudioMode> | null,
  /** On iOS, a call makes `play` throw and `setAudioModeAsync` reject. */
  isCallActive: false,
};

/** Like the native player, it reports through events and throws when used after `release`. */
class MockPlayer {
  isPlaying = false;
  isRegistered = true;
  isReleased = false;
  private listener: ((status: Partial<AudioStatus>) => void) | null = null;

  constructor(
    readonly source: AudioSource,
    readonly options: AudioPlayerOptions,
  ) {}

  addListener(_: string, listener: (status: Partial<AudioStatus>) => void) {
    this.listener = listener;
  }

  play() {
    this.assertNotReleased();
    if (nativeAudio.isCallActive) throw new Error('Session activation failed');
    this.isPlaying = true;
  }

  pause() {
    this.assertNotReleased();
    this.isPlaying = false;
  }

  remove() {
    this.assertNotReleased();
    this.isRegistered = false;
  }

  release() {
    this.isReleased = true;
  }

  emitStatus(status: Partial<AudioStatus>) {
    const timeControlStatus = status.playing ? 'playing' : 'paused';
    this.listener?.({ playing: false, isLoaded: true, error: null, timeControlStatus, ...status });
  }

  private assertNotReleased() {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
  }
}

export function createAudioPlayer(source: AudioSource, options: AudioPlayerOptions) {
  const player = new MockPlayer(source, options);
  nativeAudio.players.push(player);
  return player;
}

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  if (nativeAudio.isCallActive) throw new Error('Insufficient priority');
  nativeAudio.mode = mode;
}

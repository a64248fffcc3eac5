import type { Clip } from '../domain/clip';

/**
 * - `finished`: the clip played to its end.
 * - `stopped`: `stop` or another `play` ended it.
 * - `interrupted`: the system ended it (a call, the background, unplugged headphones).
 * - `failed`: the file is missing or corrupt.
 */
export type PlaybackOutcome = 'finished' | 'stopped' | 'interrupted' | 'failed';

export interface AudioPlayer {
  /** Stops the current clip and plays `clip`. Never rejects, and never resumes by itself. */
  play(clip: Clip): Promise<PlaybackOutcome>;
  stop(): void;
}

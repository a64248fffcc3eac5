import type { Speed } from '../../../src/domain/clip';

export type Utterance = { text: string; speed: Speed; wavPath: string };

/** Writes a WAV file for each utterance. Intermediate files go in `workDirectory`. */
export type Synthesizer = (utterances: Utterance[], workDirectory: string) => Promise<void>;

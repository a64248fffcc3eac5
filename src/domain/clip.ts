import type { TestLanguage } from './languages';

export const VOICES = ['female', 'male'] as const;
export type Voice = (typeof VOICES)[number];

export const SPEEDS = ['normal', 'slow'] as const;
export type Speed = (typeof SPEEDS)[number];

export type Clip = { phraseId: string; language: TestLanguage; voice: Voice; speed: Speed };

/** Returns the path of a clip relative to the audio directory of its language. */
export function getClipPath({ phraseId, voice, speed }: Omit<Clip, 'language'>): string {
  return `${phraseId}/${voice}_${speed}.mp3`;
}

export function getPhraseClipPaths(phraseId: string): string[] {
  return VOICES.flatMap((voice) => SPEEDS.map((speed) => getClipPath({ phraseId, voice, speed })));
}

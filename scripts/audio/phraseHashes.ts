import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { getPhraseClipPaths, VOICES } from '../../src/domain/clip';
import type { Phrase } from '../../src/domain/content';
import type { TestLanguage } from '../../src/domain/languages';
import { HASH_DIRECTORY } from './audioPaths';
import { readJsonRecord, writeJsonRecord } from './jsonFile';
import { ENCODING_SETTINGS, FESTIVAL_SETTINGS, FLITE_SETTINGS, PICO_SETTINGS } from './settings';
import { getSynthesisText } from './synthesisText';

/** The hash that each phrase had when its clips were built, by phrase id. */
export type PhraseHashes = Record<string, string>;

const VOICE_SETTINGS = { en: [FESTIVAL_SETTINGS, FLITE_SETTINGS], fr: [PICO_SETTINGS] };

export function computePhraseHash(phrase: Phrase, language: TestLanguage): string {
  const texts = VOICES.map((voice) => getSynthesisText(phrase, language, voice));
  const input = JSON.stringify([texts, VOICE_SETTINGS[language], ENCODING_SETTINGS]);
  return createHash('sha256').update(input).digest('hex').slice(0, 16);
}

export function readPhraseHashes(language: TestLanguage): PhraseHashes {
  return readJsonRecord(path.join(HASH_DIRECTORY, `${language}.json`));
}

export function writePhraseHashes(language: TestLanguage, hashes: PhraseHashes): void {
  writeJsonRecord(path.join(HASH_DIRECTORY, `${language}.json`), hashes);
}

/** Returns the phrases whose hash has changed or that lack a clip in `audioDirectory`. */
export function findStalePhrases(
  phrases: Phrase[],
  language: TestLanguage,
  hashes: PhraseHashes,
  audioDirectory: string,
): Phrase[] {
  const isMissing = (clipPath: string) => !existsSync(path.join(audioDirectory, clipPath));
  return phrases.filter(
    (phrase) =>
      hashes[phrase.id] !== computePhraseHash(phrase, language) ||
      getPhraseClipPaths(phrase.id).some(isMissing),
  );
}

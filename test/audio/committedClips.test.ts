import { readFileSync } from 'node:fs';

import { AUDIO_DIRECTORIES, CLIP_MAP_PATH } from '../../scripts/audio/audioPaths';
import { renderClipMap } from '../../scripts/audio/clipFiles';
import { findStalePhrases, readPhraseHashes } from '../../scripts/audio/phraseHashes';
import { readMeanings } from '../../scripts/content/readMeanings';
import { TEST_LANGUAGES } from '../../src/domain/languages';

const phrases = readMeanings().flatMap((meaning) => meaning.phrases);

describe('the output of `npm run audio:build`', () => {
  it.each(TEST_LANGUAGES)('is up to date for every phrase in %s', (language) => {
    const hashes = readPhraseHashes(language);
    const stalePhrases = findStalePhrases(phrases, language, hashes, AUDIO_DIRECTORIES[language]);
    expect(stalePhrases.map(({ id }) => id)).toEqual([]);
  });

  it('maps every English clip', () => {
    expect(readFileSync(CLIP_MAP_PATH, 'utf8')).toBe(renderClipMap(phrases.map(({ id }) => id)));
  });
});

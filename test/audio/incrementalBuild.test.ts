import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { removeOrphanedClips } from '../../scripts/audio/clipFiles';
import { computePhraseHash, findStalePhrases } from '../../scripts/audio/phraseHashes';
import { getPhraseClipPaths } from '../../src/domain/clip';

const PHRASE = { id: 'stop_1', textEn: 'Stop here.', textFr: 'Arrêtez ici.' };
const HASHES = { stop_1: computePhraseHash(PHRASE, 'en') };

let audioDirectory: string;

beforeEach(() => {
  audioDirectory = mkdtempSync(path.join(tmpdir(), 'clearturn-test-'));
  mkdirSync(path.join(audioDirectory, PHRASE.id));
  for (const clipPath of getPhraseClipPaths(PHRASE.id)) {
    writeFileSync(path.join(audioDirectory, clipPath), '');
  }
});

afterEach(() => rmSync(audioDirectory, { recursive: true }));

describe('findStalePhrases', () => {
  it('skips a phrase whose keywords or other language changed', () => {
    const phrase = { ...PHRASE, textEn: '[Stop] here.', textFr: 'Stop.' };
    expect(findStalePhrases([phrase], 'en', HASHES, audioDirectory)).toEqual([]);
  });

  it('finds a reworded phrase', () => {
    const phrase = { ...PHRASE, textEn: 'Stop there.' };
    expect(findStalePhrases([phrase], 'en', HASHES, audioDirectory)).toEqual([phrase]);
  });

  it('finds a phrase without a hash', () => {
    expect(findStalePhrases([PHRASE], 'en', {}, audioDirectory)).toEqual([PHRASE]);
  });

  it('finds a phrase that lacks a clip', () => {
    rmSync(path.join(audioDirectory, 'stop_1/male_slow.mp3'));
    expect(findStalePhrases([PHRASE], 'en', HASHES, audioDirectory)).toEqual([PHRASE]);
  });
});

describe('removeOrphanedClips', () => {
  it('removes only the directories of deleted phrases', () => {
    mkdirSync(path.join(audioDirectory, 'deleted_1'));
    writeFileSync(path.join(audioDirectory, 'clips.generated.ts'), '');
    removeOrphanedClips(audioDirectory, [PHRASE.id]);
    expect(readdirSync(audioDirectory).sort()).toEqual(['clips.generated.ts', 'stop_1']);
  });
});

import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { computeSha256, createPack } from '../../scripts/pack/createPack';
import { readClips } from '../../scripts/pack/readClips';
import { MAX_PACK_BYTES, MAX_PART_BYTES } from '../../src/domain/pack';
import { unzipPart } from '../../src/services/frenchPack/unzipPart';
import { createFakeClips } from '../fakes/fakePackServices';

function createClips(sizes: number[]) {
  return sizes.map((size, index) => ({
    path: `phrase_${index}/male_slow.mp3`,
    bytes: new Uint8Array(size).fill(index),
  }));
}

afterEach(() => jest.useRealTimers());

test('the output depends on neither the clip order nor the date', () => {
  const clips = createFakeClips(['go_left', 'go_right'], 1);
  const expectedFiles = createPack(1, clips, 700).files;
  jest.useFakeTimers({ now: new Date(2040, 6, 1) });
  expect(createPack(1, [...clips].reverse(), 700).files).toEqual(expectedFiles);
});

test('parts stay within the limit, are named by their SHA-256, and contain every clip', () => {
  const sizesArbitrary = fc.array(fc.integer({ min: 1, max: 800 }), { minLength: 1 });
  const property = fc.property(sizesArbitrary, (sizes) => {
    const clips = createClips(sizes);
    const { manifest, files } = createPack(1, clips, 1000);
    const entries = manifest.parts.flatMap(({ url }) => {
      const zip = files.get(url) ?? new Uint8Array();
      expect(zip.length).toBeLessThanOrEqual(1000);
      expect(url).toBe(`${computeSha256(zip)}.zip`);
      return Object.entries(unzipPart(zip));
    });
    expect(new Map(entries)).toEqual(new Map(clips.map((clip) => [clip.path, clip.bytes])));
  });
  fc.assert(property, { seed: 1 });
});

test('a clip larger than a part is refused by name', () => {
  expect(() => createPack(1, createClips([MAX_PART_BYTES]))).toThrow('phrase_0/male_slow.mp3');
});

test('a pack over the size limit is refused', () => {
  const sizes = Array.from({ length: 40 }, () => MAX_PACK_BYTES / 40);
  expect(() => createPack(1, createClips(sizes))).toThrow(`over the limit of ${MAX_PACK_BYTES}`);
});

test('a missing source clip is reported by path', () => {
  const sourceDirectory = mkdtempSync(path.join(tmpdir(), 'clearturn-pack-'));
  try {
    mkdirSync(path.join(sourceDirectory, 'go_left'));
    writeFileSync(path.join(sourceDirectory, 'go_left/female_normal.mp3'), 'x');
    expect(() => readClips(sourceDirectory, ['go_left'])).toThrow('female_slow.mp3 is missing');
  } finally {
    rmSync(sourceDirectory, { recursive: true });
  }
});

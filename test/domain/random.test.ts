import fc from 'fast-check';

import { createSeededRandom } from '../../scripts/content/seededRandom';
import { sampleUniform, sampleWeighted, shuffleItems } from '../../src/domain/random';
import { PROPERTY_OPTIONS } from './questionSource';

const DRAW_COUNT = 6000;

test('sampleUniform returns up to count distinct items of the input', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat()), fc.nat(20), fc.nat(), (items, count, seed) => {
      const sample = sampleUniform(items, count, createSeededRandom(seed));

      expect(new Set(sample).size).toBe(Math.min(count, items.length));
      expect(items).toEqual(expect.arrayContaining(sample));
    }),
    PROPERTY_OPTIONS,
  );
});

test('shuffleItems returns a permutation without mutating the input', () => {
  fc.assert(
    fc.property(fc.array(fc.string()), fc.nat(), (items, seed) => {
      const shuffled = shuffleItems(Object.freeze([...items]), createSeededRandom(seed));

      expect(shuffled.sort()).toEqual([...items].sort());
    }),
    PROPERTY_OPTIONS,
  );
});

test('shuffleItems makes every permutation equally likely', () => {
  const random = createSeededRandom(1);

  const draws = Array.from({ length: DRAW_COUNT }, () => shuffleItems([...'abc'], random).join(''));

  for (const permutation of ['abc', 'acb', 'bac', 'bca', 'cab', 'cba']) {
    const frequency = draws.filter((draw) => draw === permutation).length / DRAW_COUNT;
    expect(Math.abs(frequency - 1 / 6)).toBeLessThan(0.02);
  }
});

test('sampleWeighted draws in proportion to weight', () => {
  const random = createSeededRandom(1);

  const draws = Array.from({ length: DRAW_COUNT }, () =>
    sampleWeighted([1, 3], 1, (weight) => weight, random),
  ).flat();

  const frequency = draws.filter((draw) => draw === 3).length / DRAW_COUNT;
  expect(Math.abs(frequency - 0.75)).toBeLessThan(0.02);
});

/** Returns a uniform number in [0, 1). */
export type RandomSource = () => number;

/** Draws `count` distinct items, each draw proportional to its weight (Efraimidis-Spirakis). */
export function sampleWeighted<Item>(
  items: readonly Item[],
  count: number,
  getWeight: (item: Item) => number,
  random: RandomSource,
): Item[] {
  return items
    .map((item) => ({ item, key: random() ** (1 / getWeight(item)) }))
    .sort((first, second) => second.key - first.key)
    .slice(0, count)
    .map(({ item }) => item);
}

export function sampleUniform<Item>(
  items: readonly Item[],
  count: number,
  random: RandomSource,
): Item[] {
  return sampleWeighted(items, count, () => 1, random);
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return sampleUniform(items, items.length, random);
}

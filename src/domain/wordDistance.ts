import { distance } from 'fastest-levenshtein';

/** Returns the minimum number of word substitutions, insertions and deletions. */
export function countWordErrors(expectedWords: string[], actualWords: string[]): number {
  // `distance` compares characters: each expected word gets its own, all other words share one.
  const encodeWords = (words: string[]) =>
    words.map((word) => String.fromCharCode(expectedWords.indexOf(word) + 1)).join('');
  return distance(encodeWords(expectedWords), encodeWords(actualWords));
}

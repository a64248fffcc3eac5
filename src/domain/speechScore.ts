import { diffArrays } from 'diff/lib/diff/array.js';

import type { TestLanguage } from './languages';
import { normalizeTranscript, splitWords } from './speechNormalization';
import { countWordErrors } from './wordDistance';

const SPEECH_PASS_SCORE = 0.8;

type ScoredWord = { text: string; isHeard: boolean };

export type SpeechScore = {
  /** `1 - wordEditDistance / expectedWordCount`, floored at 0. */
  score: number;
  passed: boolean;
  /** The expected text as displayed, with its punctuation. */
  words: ScoredWord[];
  /** A difference in meaning that fails the attempt whatever its score. */
  mismatch: 'side' | 'negation' | null;
};

const SIDE_PATTERNS: Record<TestLanguage, RegExp> = {
  en: /^(left|right)$/,
  fr: /^(gauche|droite)$/,
};

const NEGATION_PATTERNS: Record<TestLanguage, RegExp> = {
  en: /^(not|cannot|(do|does|did|is|are|was|were|have|has|ca|could|wo|would|should)nt)$/,
  fr: /^pas$/,
};

function hasSameSides(expectedSides: string[], heardSides: string[]): boolean {
  // Equal counts are compared in order, so that swapping left and right is a mismatch too.
  if (expectedSides.length === heardSides.length) {
    return expectedSides.every((side, index) => side === heardSides[index]);
  }
  return (
    expectedSides.every((side) => heardSides.includes(side)) &&
    heardSides.every((side) => expectedSides.includes(side))
  );
}

function findMismatch(
  expectedWords: string[],
  heardWords: string[],
  language: TestLanguage,
): SpeechScore['mismatch'] {
  const getSides = (words: string[]) => words.filter((word) => SIDE_PATTERNS[language].test(word));
  const isNegated = (words: string[]) =>
    words.some((word) => NEGATION_PATTERNS[language].test(word));

  if (!hasSameSides(getSides(expectedWords), getSides(heardWords))) return 'side';
  return isNegated(expectedWords) === isNegated(heardWords) ? null : 'negation';
}

function markWords(
  expectedText: string,
  expectedWords: string[],
  heardWords: string[],
): ScoredWord[] {
  const heardFlags = diffArrays(expectedWords, heardWords)
    .filter((change) => !change.added)
    .flatMap((change) => change.value.map(() => !change.removed));

  // Free-standing punctuation ("gauche ?") stays with the word before it.
  const displayedWords = expectedText.match(/\S+(?:\s+[?!:;»–—]+(?!\S))*/g) ?? [];
  return displayedWords.map((text) => ({
    text,
    isHeard: heardFlags.splice(0, splitWords(text).length).every(Boolean),
  }));
}

export function scoreSpeech(
  expectedText: string,
  transcript: string,
  language: TestLanguage,
): SpeechScore {
  const expectedWords = splitWords(expectedText);
  const heardWords = normalizeTranscript(transcript, expectedWords, language);
  const matchCount = expectedWords.length - countWordErrors(expectedWords, heardWords);
  // A single division is correctly rounded, so 4 of 5 and 12 of 15 both equal 0.8 exactly.
  const score = matchCount > 0 ? matchCount / expectedWords.length : 0;
  const mismatch = findMismatch(expectedWords, heardWords, language);

  return {
    score,
    passed: score >= SPEECH_PASS_SCORE && mismatch === null,
    words: markWords(expectedText, expectedWords, heardWords),
    mismatch,
  };
}

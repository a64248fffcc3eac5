import { getClipPath, SPEEDS, VOICES } from '../../src/domain/clip';
import { countWordErrors } from '../../src/domain/wordDistance';
import type { MeasuredClip } from './measureClips';
import { ENCODING_SETTINGS } from './settings';
import { hasSwappedDirection, normalizeWords } from './wordErrors';

const MAX_NORMAL_SPEED_ERROR_RATE = 0.12;
// The added silence lowers the reading of a one-word clip by more than 2 LU.
const LOUDNESS_TOLERANCE_LU = 4;
const MIN_SECONDS_PER_CHARACTER = 0.03;
const MAX_SECONDS_PER_CHARACTER = 0.2;
const MAX_EXTRA_SECONDS = 1;

export function getClipName(clip: MeasuredClip): string {
  return `${clip.language}/${getClipPath(clip)}`;
}

export function formatPercent(ratio: number): string {
  return `${(ratio * 100).toFixed(1)}%`;
}

/** Adds the word error count to each clip that has a transcript, and omits the others. */
export function scoreClips(clips: MeasuredClip[]) {
  return clips.flatMap((clip) => {
    if (clip.transcript === null) return [];
    const expectedWords = normalizeWords(clip.text);
    const actualWords = normalizeWords(clip.transcript);
    return {
      ...clip,
      wordCount: expectedWords.length,
      errorCount: countWordErrors(expectedWords, actualWords),
      isDirectionSwapped: hasSwappedDirection(expectedWords, actualWords),
    };
  });
}

/** Returns total word errors over total words for each voice and speed that has a transcript. */
export function computeErrorRates(clips: MeasuredClip[]) {
  const scoredClips = scoreClips(clips);
  return VOICES.flatMap((voice) =>
    SPEEDS.flatMap((speed) => {
      const group = scoredClips.filter((clip) => clip.voice === voice && clip.speed === speed);
      const wordCount = group.reduce((sum, clip) => sum + clip.wordCount, 0);
      const errorCount = group.reduce((sum, clip) => sum + clip.errorCount, 0);
      return wordCount > 0 ? { voice, speed, wordCount, errorRate: errorCount / wordCount } : [];
    }),
  );
}

function findSignalFaults(clip: MeasuredClip): string[] {
  const { leadingSilenceMs, trailingSilenceMs, loudnessLufs } = ENCODING_SETTINGS;
  const speechSeconds = clip.durationSeconds - (leadingSilenceMs + trailingSilenceMs) / 1000;
  const characterCount = clip.text.length;
  const faults = [];
  if (
    speechSeconds < characterCount * MIN_SECONDS_PER_CHARACTER ||
    speechSeconds > characterCount * MAX_SECONDS_PER_CHARACTER + MAX_EXTRA_SECONDS
  ) {
    faults.push(
      `duration is ${clip.durationSeconds.toFixed(2)} s for ${characterCount} characters`,
    );
  }
  if (Math.abs(clip.loudnessLufs - loudnessLufs) > LOUDNESS_TOLERANCE_LU) {
    faults.push(`loudness is ${clip.loudnessLufs} LUFS, expected ${loudnessLufs}`);
  }
  return faults.map((fault) => `${getClipName(clip)}: ${fault}`);
}

export function findFaults(clips: MeasuredClip[]): string[] {
  const directionFaults = scoreClips(clips)
    .filter((clip) => clip.isDirectionSwapped)
    .map((clip) => `${getClipName(clip)}: left and right are swapped in "${clip.transcript}"`);
  const errorRateFaults = computeErrorRates(clips)
    .filter(({ speed, errorRate }) => speed === 'normal' && errorRate > MAX_NORMAL_SPEED_ERROR_RATE)
    .map(
      ({ voice, errorRate }) =>
        `en ${voice} normal: word error rate is ${formatPercent(errorRate)}, ` +
        `limit is ${formatPercent(MAX_NORMAL_SPEED_ERROR_RATE)}`,
    );
  return [...clips.flatMap(findSignalFaults), ...directionFaults, ...errorRateFaults];
}

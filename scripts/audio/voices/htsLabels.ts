const TICKS_PER_MS = 10_000;

// A label starts with "previous2^previous-current+next=".
const VOWEL_BEFORE_VOICELESS_CONSONANT = /^[^-]*-[aeiou]\w\+[ptkf]=/;
const PAUSE = /^[^-]*-pau\+/;

type Timing = { durationScale: number; minPauseMs: number };

/**
 * Scales the durations of HTS labels (lines of "start end label", in 100 ns ticks). A vowel before
 * a voiceless consonant keeps its duration: lengthened, it turns "right" into "ride".
 */
export function retimeLabels(labels: string, { durationScale, minPauseMs }: Timing): string {
  let outputEnd = 0;
  const lines = labels
    .trim()
    .split('\n')
    .map((line) => {
      const [start, end, label] = line.trim().split(/\s+/);
      if (!label) throw new Error(`Expected "start end label", got "${line}".`);
      const minDuration = PAUSE.test(label) ? minPauseMs * TICKS_PER_MS : 0;
      const duration = Math.max(Number(end) - Number(start), minDuration);
      const scale = VOWEL_BEFORE_VOICELESS_CONSONANT.test(label) ? 1 : durationScale;
      const outputStart = outputEnd;
      outputEnd += Math.round(duration * scale);
      return `${outputStart} ${outputEnd} ${label}\n`;
    });
  return lines.join('');
}

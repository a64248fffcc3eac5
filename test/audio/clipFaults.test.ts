import { computeErrorRates, findFaults } from '../../scripts/audio/clipFaults';
import type { MeasuredClip } from '../../scripts/audio/measureClips';

function createClip(overrides: Partial<MeasuredClip> = {}): MeasuredClip {
  return {
    phraseId: 'turn_left_1',
    language: 'en',
    voice: 'male',
    speed: 'normal',
    inputPath: 'turn_left_1/male_normal.mp3',
    text: 'Turn left at the lights.',
    transcript: 'turn left at the lights',
    durationSeconds: 2,
    loudnessLufs: -18,
    ...overrides,
  };
}

describe('computeErrorRates', () => {
  it('divides total errors by total words', () => {
    const clips = [createClip(), createClip({ text: 'Horn.', transcript: 'foreign' })];
    expect(computeErrorRates(clips)).toEqual([
      { voice: 'male', speed: 'normal', wordCount: 6, errorRate: 1 / 6 },
    ]);
  });

  it('omits clips without a transcript', () => {
    expect(computeErrorRates([createClip({ language: 'fr', transcript: null })])).toEqual([]);
  });
});

describe('findFaults', () => {
  const createFiveClips = (incorrectCount: number, overrides: Partial<MeasuredClip> = {}) =>
    Array.from({ length: 5 }, (_, index) =>
      createClip({
        ...overrides,
        transcript: `turn left at the ${index < incorrectCount ? 'lines' : 'lights'}`,
      }),
    );

  it('accepts a word error rate of exactly 12%', () => {
    expect(findFaults(createFiveClips(3))).toEqual([]);
  });

  it('reports a higher word error rate at normal speed', () => {
    expect(findFaults(createFiveClips(4))).toEqual([
      'en male normal: word error rate is 16.0%, limit is 12.0%',
    ]);
  });

  it('sets no word error limit at slow speed', () => {
    expect(findFaults(createFiveClips(5, { speed: 'slow' }))).toEqual([]);
  });

  it('reports a swapped direction at slow speed', () => {
    const clip = createClip({ speed: 'slow', transcript: 'turn right at the lights' });
    expect(findFaults([clip])).toEqual([expect.stringContaining('left and right are swapped')]);
  });

  it.each([0.5, 20])('reports a duration of %d s', (durationSeconds) => {
    expect(findFaults([createClip({ durationSeconds })])).toEqual([
      expect.stringContaining('en/turn_left_1/male_normal.mp3: duration'),
    ]);
  });

  it('reports a silent French clip', () => {
    const clip = createClip({ language: 'fr', transcript: null, loudnessLufs: -70 });
    expect(findFaults([clip])).toEqual([expect.stringContaining('loudness is -70 LUFS')]);
  });
});

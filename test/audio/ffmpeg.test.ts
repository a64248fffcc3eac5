import { parseLoudness } from '../../scripts/audio/ffmpeg';

function formatSummary(index: number, loudness: string): string {
  return `[ebur128@clip${index} @ 0x55d0] Summary:\n\n  Integrated loudness:\n    I:   ${loudness} LUFS\n`;
}

describe('parseLoudness', () => {
  it('does not confuse input 1 with input 10', () => {
    expect(parseLoudness(formatSummary(1, '-21.5') + formatSummary(10, '-9.0'), 1)).toBe(-21.5);
  });

  it('takes the last summary of a filter that ffmpeg initialised twice', () => {
    expect(parseLoudness(formatSummary(0, '-70.0') + formatSummary(0, '-18.2'), 0)).toBe(-18.2);
  });

  it('rejects a log without a summary', () => {
    expect(() => parseLoudness('', 3)).toThrow('no loudness for input 3');
  });
});

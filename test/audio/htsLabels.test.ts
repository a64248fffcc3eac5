import { retimeLabels } from '../../scripts/audio/voices/htsLabels';

const DOUBLED = { durationScale: 2, minPauseMs: 0 };

describe('retimeLabels', () => {
  it('scales each duration and keeps the labels contiguous', () => {
    const labels = '   0  100 x^pau-r+ay=d\n 100  300 pau^r-ay+d=pau\n';
    expect(retimeLabels(labels, DOUBLED)).toBe('0 200 x^pau-r+ay=d\n200 600 pau^r-ay+d=pau\n');
  });

  it('keeps the duration of the vowel in "right"', () => {
    expect(retimeLabels('0 200 pau^r-ay+t=pau', DOUBLED)).toBe('0 200 pau^r-ay+t=pau\n');
  });

  it('lengthens a pause to minPauseMs', () => {
    const timing = { durationScale: 1, minPauseMs: 180 };
    expect(retimeLabels('0 550000 t^s-pau+dh=eh', timing)).toBe('0 1800000 t^s-pau+dh=eh\n');
  });

  it('rejects a line without times', () => {
    expect(() => retimeLabels('x^pau-r+ay=t', DOUBLED)).toThrow('Expected "start end label"');
  });
});

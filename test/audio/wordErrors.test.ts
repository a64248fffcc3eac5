import { hasSwappedDirection, normalizeWords } from '../../scripts/audio/wordErrors';
import { countWordErrors } from '../../src/domain/wordDistance';

describe('countWordErrors', () => {
  it.each([
    ['Make a three-point turn, please.', 'make a three point turn please', 0],
    ["The centre's on the QEW.", "the center's on the q. e. w.", 0],
    ['Brake on the 400-series.', 'break on the four hundred series', 0],
    ['Watch the curb.', 'watch the curve', 1],
    ['Turn left here.', 'turn left', 1],
    ['Stop.', 'to stop it', 2],
    ["We'll stop.", 'we all stop', 2],
    ['Turn left.', '', 2],
  ])('scores "%s" against "%s" as %i', (expected, actual, errorCount) => {
    expect(countWordErrors(normalizeWords(expected), normalizeWords(actual))).toBe(errorCount);
  });
});

describe('hasSwappedDirection', () => {
  it.each([
    ['turn left', 'turn right', true],
    ['turn right', 'turn left', true],
    ['turn left', 'turn write', true],
    ['left then right', 'right then left', true],
    ['left then right', 'right then right', true],
    ['left then right', 'left then right', false],
    ['turn right', 'turn ride', false],
    ['left at the light', 'left at the right', false],
  ])('for "%s" heard as "%s" is %s', (expected, actual, isSwapped) => {
    expect(hasSwappedDirection(normalizeWords(expected), normalizeWords(actual))).toBe(isSwapped);
  });
});

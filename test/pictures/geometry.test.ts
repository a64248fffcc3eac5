import {
  buildRoundedPath,
  getEndPlacement,
  parsePoints,
} from '../../src/components/illustrations/action/geometry';

test.each([
  ['0,10 0,0', 0],
  ['0,10 0,0 10,0', 90],
  ['0,10 0,0 -10,0', -90],
  ['0,0 0,10', 180],
])('the arrow head of "%s" has angle %d', (points, expectedAngle) => {
  expect(getEndPlacement(parsePoints(points)).angle).toBeCloseTo(expectedAngle);
});

test('a route with one point is rejected', () => {
  expect(() => getEndPlacement(parsePoints('5,5'))).toThrow('points has length 1');
});

test('two corners divide a segment that is shorter than their radii', () => {
  expect(buildRoundedPath(parsePoints('10,50 10,10 30,10 30,50'), 20)).toBe(
    'M10.0,50.0L10.0,30.0Q10.0,10.0 20.0,10.0L20.0,10.0Q30.0,10.0 30.0,30.0L30.0,50.0',
  );
});

export const CANVAS_WIDTH = 160;
export const CANVAS_HEIGHT = 120;

export type Point = { x: number; y: number };

/** `angle` is in degrees, clockwise from the top of the canvas. */
export type Placement = Point & { angle?: number; scale?: number };

export type Side = 'left' | 'right';
export type Direction = Side | 'straight';

/** Converts `x` from a layout drawn for the right side to the same layout on `side`. */
export function mirrorX(x: number, side: Side): number {
  return side === 'right' ? x : CANVAS_WIDTH - x;
}

/** Parses the SVG `points` format: "x,y x,y". */
export function parsePoints(points: string): Point[] {
  return points.split(' ').map((pair) => {
    const [x = NaN, y = NaN] = pair.split(',').map(Number);
    return { x, y };
  });
}

export function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

export function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: x + Math.sin(radians) * distance, y: y - Math.cos(radians) * distance };
}

function getAngle(from: Point, to: Point): number {
  return (Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI;
}

/** Returns the last point and the angle of the segment that ends there. */
export function getEndPlacement(points: Point[]): Point & { angle: number } {
  const [previous, last] = points.slice(-2);
  if (!previous || !last) throw new Error(`points has length ${points.length}; the minimum is 2`);
  return { ...last, angle: getAngle(previous, last) };
}

/** Returns the first point and the angle that points away from the second. */
export function getStartPlacement(points: Point[]): Point & { angle: number } {
  return getEndPlacement(points.slice(0, 2).reverse());
}

/** Returns path data for a polyline whose corners are rounded by at most `radius`. */
export function buildRoundedPath(points: Point[], radius: number): string {
  const commands = points.map((corner, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next) return `${previous ? 'L' : 'M'}${formatPoints([corner])}`;

    const getTangentPoint = (neighbor: Point, isEndpoint: boolean) => {
      const length = Math.hypot(neighbor.x - corner.x, neighbor.y - corner.y);
      // Two corners share an inner segment, so each may use half of it.
      const distance = Math.min(radius, isEndpoint ? length : length / 2);
      return movePoint(corner, getAngle(corner, neighbor), distance);
    };
    const entry = getTangentPoint(previous, index === 1);
    const exit = getTangentPoint(next, index === points.length - 2);
    return `L${formatPoints([entry])}Q${formatPoints([corner, exit])}`;
  });
  return commands.join('');
}

const ARC_SEGMENT_COUNT = 16;

/** Returns a circular arc in the `points` format. */
export function buildArc(centre: Point, radius: number, from: number, to: number): string {
  return formatPoints(
    Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) =>
      movePoint(centre, from + ((to - from) * index) / ARC_SEGMENT_COUNT, radius),
    ),
  );
}

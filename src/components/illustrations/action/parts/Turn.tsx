import type { Direction } from '../geometry';
import { Route } from './arrows';

const TURN_POINTS: Record<Direction, string> = {
  left: '93,101 93,32 24,32',
  right: '93,101 93,54 136,54',
  straight: '93,101 93,17',
};

/** The route through a junction of the roads at x = 53 to 107 and y = 19 to 67. */
export function Turn({ direction }: { direction: Direction }) {
  return <Route points={TURN_POINTS[direction]} radius={direction === 'left' ? 28 : 18} />;
}

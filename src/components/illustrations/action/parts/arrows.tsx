import { Path } from 'react-native-svg';

import { colors } from '../colors';
import {
  buildRoundedPath,
  formatPoints,
  getEndPlacement,
  getStartPlacement,
  movePoint,
  parsePoints,
} from '../geometry';
import { Stroke } from './primitives';
import { Car, CAR_LENGTH, type CarLights } from './vehicles';

const DEFAULT_WIDTH = 5;

type ArrowProps = {
  /** Waypoints as "x,y x,y". The head's base is on the last one. */
  points: string;
  radius?: number;
  width?: number;
  color?: string;
  isReversing?: boolean;
  isDoubleHeaded?: boolean;
};

export function Arrow({
  points,
  radius = 18,
  width = DEFAULT_WIDTH,
  isReversing = false,
  color = isReversing ? colors.white : colors.route,
  isDoubleHeaded = false,
}: ArrowProps) {
  const waypoints = parsePoints(points);
  const heads = [getEndPlacement(waypoints)];
  if (isDoubleHeaded) heads.push(getStartPlacement(waypoints));
  return (
    <>
      <Stroke
        d={buildRoundedPath(waypoints, radius)}
        color={color}
        width={width}
        dash={isReversing ? `0.1 ${width * 1.5}` : undefined}
        cap="round"
      />
      {heads.map(({ x, y, angle }, index) => (
        <Path
          key={index}
          d="M0-10 7.5 1.5h-15z"
          transform={`translate(${x} ${y}) rotate(${angle}) scale(${width / DEFAULT_WIDTH})`}
          fill={color}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}

type RouteProps = Pick<ArrowProps, 'points' | 'radius' | 'isReversing'> & {
  scale?: number;
  lights?: CarLights;
};

/** The learner's car on the first waypoint, with an arrow from its bumper through the others. */
export function Route({ points, radius, isReversing = false, scale = 1, lights }: RouteProps) {
  const waypoints = parsePoints(points);
  const start = getStartPlacement(waypoints);
  const travelAngle = start.angle + 180;
  const bumper = movePoint(start, travelAngle, (CAR_LENGTH * scale) / 2);
  return (
    <>
      <Arrow
        points={formatPoints([bumper, ...waypoints.slice(1)])}
        radius={radius}
        isReversing={isReversing}
      />
      <Car
        {...start}
        angle={isReversing ? start.angle : travelAngle}
        scale={scale}
        lights={lights}
      />
    </>
  );
}

/** Measures the free space in the lane at `x` between `top` and `bottom`. */
export function GapArrow({ x, top, bottom }: { x: number; top: number; bottom: number }) {
  return (
    <>
      <Stroke d={`M${x - 12} ${top}h24M${x - 12} ${bottom}h24`} color={colors.route} />
      <Arrow points={`${x},${bottom - 11} ${x},${top + 11}`} width={4} isDoubleHeaded />
    </>
  );
}

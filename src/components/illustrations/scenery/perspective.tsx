import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

// The origin is the vanishing point, at the centre of the view. An object at unit distance stands
// on y = GROUND_Y, and scaling it about the origin moves it along the road.
export const GROUND_Y = 100;
export const LANE_EDGE_X = 58;

/** A scale at which every roadside object has left the view. */
export const NEAREST_SCALE = 3.6;

export type SceneryDefinition = {
  /** Everything that does not move: the horizon and the ground. */
  backdrop: ReactElement;
  /** Cross-sections of the road at unit distance, near to far. The sequence repeats. */
  rows: ReactElement[];
  /** Time for the whole of `rows` to pass the car. */
  cycleDurationMs: number;
};

type StripProps = {
  left: number;
  right: number;
  color: string;
  /** The scales between which the strip lies. By default it runs from the car to the horizon. */
  nearScale?: number;
  farScale?: number;
  /** Heights of the two edges above the ground, for walls and rails. */
  leftHeight?: number;
  rightHeight?: number;
};

/** A surface parallel to the road. */
export function Strip({
  left,
  right,
  color,
  nearScale = NEAREST_SCALE,
  farScale = 0,
  leftHeight = 0,
  rightHeight = 0,
}: StripProps) {
  const projectLeft = (scale: number) => `${left * scale} ${(GROUND_Y - leftHeight) * scale}`;
  const projectRight = (scale: number) => `${right * scale} ${(GROUND_Y - rightHeight) * scale}`;
  const corners = [
    projectLeft(farScale),
    projectRight(farScale),
    projectRight(nearScale),
    projectLeft(nearScale),
  ];
  return <Path d={`M${corners.join('L')}z`} fill={color} />;
}

export function LaneDash({ x, color }: { x: number; color: string }) {
  return <Strip left={x - 2.5} right={x + 2.5} nearScale={1} farScale={0.86} color={color} />;
}

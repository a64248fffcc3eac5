import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors } from '../artworkColors';
import { Line } from './Line';
import { formatTransform, type Placement } from './placement';

type CarProps = Placement & { color?: string };

/** 100 wide and 44 high, facing right. The origin is on the ground, at the centre. */
export function CarSide({ color = colors.learnerCar, ...placement }: CarProps) {
  return (
    <G transform={formatTransform(placement)}>
      <Ellipse rx={52} ry={3} fill={colors.asphalt} opacity={0.18} />
      <Path
        d="M-50-13v-9q0-5 5-7l9-11q3-4 9-4H6q6 0 10 4l11 11 15 3q8 2 8 10v3q0 5-5 5h-90q-5 0-5-5z"
        fill={color}
      />
      <Path d="M-37-29l6-8q2-2.5 5-2.5h13V-29zM-9-39.5H5q4 0 7 3l8 7.5H-9z" fill={colors.glass} />
      <Path d="M-50-23h5q3 2.5 0 5h-5z" fill={colors.red} />
      <Path d="M43-23h4q2 2 2.6 5H43q-3-2.5 0-5z" fill={colors.paleYellow} />
      <Line d="M-7-23h5M-29-23h5" color={colors.asphalt} width={2} opacity={0.3} />
      {[-29, 29].map((x) => (
        <Circle
          key={x}
          cx={x}
          cy={-10}
          r={7.2}
          fill={colors.concrete}
          stroke={colors.tire}
          strokeWidth={5.6}
        />
      ))}
    </G>
  );
}

/** 76 wide and 62 high, seen from behind. The origin is on the ground, at the centre. */
export function CarRear({ color = colors.learnerCar, ...placement }: CarProps) {
  return (
    <G transform={formatTransform(placement)}>
      <Ellipse rx={42} ry={3} fill={colors.asphalt} opacity={0.18} />
      <Path
        d="M-34-12h14v9q0 3-3 3h-8q-3 0-3-3zM20-12h14v9q0 3-3 3h-8q-3 0-3-3z"
        fill={colors.tire}
      />
      <Path
        d="M-38-13v-16q0-6 5-9l6-18q2-6 9-6h36q7 0 9 6l6 18q5 3 5 9v16q0 5-5 5h-66q-5 0-5-5z"
        fill={color}
      />
      <Path d="M-27-39l4.5-14q1-4 5.5-4h34q4.5 0 5.5 4L27-39z" fill={colors.glass} />
      <Path d="M-22-39q0-4 6-5a5.5 5.5 0 1 1 6 0q6 1 6 5z" fill={colors.slate} />
      <Path d="M-38-16h76v3q0 5-5 5h-66q-5 0-5-5z" fill={colors.asphalt} opacity={0.25} />
      <Line d="M-31-28h9M22-28h9" color={colors.red} width={6.5} />
      <Rect x={-10} y={-28} width={20} height={9} rx={2} fill={colors.white} />
    </G>
  );
}

/** Radius 40 around the origin. */
export function SteeringWheel(placement: Placement) {
  return (
    <G transform={formatTransform(placement)}>
      <Path d="M-35-8q35-10 70 0v11Q10 4 6 35H-6Q-10 4-35 3z" fill={colors.otherCar} />
      <Circle r={36} fill="none" stroke={colors.slate} strokeWidth={9} />
      <Circle cy={1} r={14} fill={colors.slate} />
      <Circle cy={1} r={6} fill={colors.concrete} />
    </G>
  );
}

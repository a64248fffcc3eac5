import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { colors } from '../artworkColors';
import { formatTransform, type Placement } from './placement';

// The origin of every shape in this file is at the centre of its base.

type Props = Placement & { color?: string };

/** 100 high. */
export function Tree({ color = colors.foliage, ...placement }: Props) {
  return (
    <G transform={formatTransform(placement)}>
      <Ellipse rx={20} ry={3} fill={colors.asphalt} opacity={0.12} />
      <Path d="M-3.5 0l1-44h5l1 44z" fill={colors.wood} />
      <Path d="M-12-34a19 19 0 0 1-11-34 24 24 0 1 1 46 0 19 19 0 0 1-11 34z" fill={color} />
      <Circle cx={-6} cy={-80} r={12} fill={colors.white} opacity={0.18} />
    </G>
  );
}

/** 100 high. */
export function Conifer({ color = colors.darkFoliage, ...placement }: Props) {
  return (
    <G transform={formatTransform(placement)}>
      <Path d="M-3 0v-16h6V0z" fill={colors.wood} />
      <Path d="M0-100l16 30H9l14 28h-9l15 29h-58l15-29h-9l14-28h-7z" fill={color} />
      <Path d="M0-100v87h-29l15-29h-9l14-28h-7z" fill={colors.white} opacity={0.14} />
    </G>
  );
}

/** 60 wide. */
export function Cloud({ color = colors.white, ...placement }: Props) {
  return (
    <Path
      transform={formatTransform(placement)}
      d="M-22 0a8 8 0 0 1 0-16h2a14 14 0 0 1 27-4 10 10 0 0 1 14 6 7 7 0 0 1 2 14z"
      fill={color}
    />
  );
}

/** The CN Tower, 100 high. */
export function Tower({ color = colors.skyline, ...placement }: Props) {
  return (
    <Path
      transform={formatTransform(placement)}
      d="M-6 0l3.8-56q-5-1-5-4.5t5.5-5V-77q-2-2 .6-4L0-100l1.1 19q2.6 2 .6 4v11.5q5.5 1.5 5.5 5t-5 4.5L6 0z"
      fill={color}
    />
  );
}

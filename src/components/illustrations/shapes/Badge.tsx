import { Circle, G } from 'react-native-svg';

import { colors } from '../artworkColors';
import { Line } from './Line';
import { formatTransform, type Placement } from './placement';

const BADGES = {
  check: { color: colors.green, glyphPath: 'M-6 .5l4 4 8-9' },
  cross: { color: colors.red, glyphPath: 'M-4.5-4.5l9 9m0-9l-9 9' },
  alert: { color: colors.red, glyphPath: 'M0-6.5v7m0 6v.01' },
  download: { color: colors.green, glyphPath: 'M0-7V6m-5.5-5L0 6.5 5.5 1' },
  pause: { color: colors.amber, glyphPath: 'M-3.5-5V5m7-10V5' },
};

/** A status disc of radius 14 around the origin. */
export function Badge({ kind, ...placement }: Placement & { kind: keyof typeof BADGES }) {
  return (
    <G transform={formatTransform(placement)}>
      <Circle r={14} fill={BADGES[kind].color} stroke={colors.white} strokeWidth={2.5} />
      <Line d={BADGES[kind].glyphPath} color={colors.white} width={3.4} />
    </G>
  );
}

import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { palette } from '../../theme/tokens';

// Lucide shapes that are not taken from its font. The font has no filled shapes, and Back,
// Close and the marks for right and wrong must stay legible when a font fails to load.
const SHAPES = {
  'chevron-left': { d: 'm15 18-6-6 6-6', fill: 'none' },
  check: { d: 'M20 6 9 17l-5-5', fill: 'none' },
  x: { d: 'M18 6 6 18M6 6l12 12', fill: 'none' },
  'square-filled': {
    d: 'M5 3h14a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2z',
    fill: 'currentColor',
  },
  'star-filled': {
    d: 'M11.525 2.295a.53.53 0 0 1 .95 0l2.31 4.679a2.12 2.12 0 0 0 1.595 1.16l5.166.756a.53.53 0 0 1 .294.904l-3.736 3.638a2.12 2.12 0 0 0-.611 1.878l.882 5.14a.53.53 0 0 1-.771.56l-4.618-2.428a2.12 2.12 0 0 0-1.973 0L6.396 21.01a.53.53 0 0 1-.77-.56l.881-5.139a2.12 2.12 0 0 0-.611-1.879L2.16 9.795a.53.53 0 0 1 .294-.906l5.165-.755a2.12 2.12 0 0 0 1.597-1.16z',
    fill: palette.laneYellow,
  },
};

export type PathIconName = keyof typeof SHAPES;

export function isPathIconName(name: string): name is PathIconName {
  return name in SHAPES;
}

type Props = { icon: PathIconName; size: number; color: string };

export function PathIcon({ icon, size, color }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" color={color} style={styles.icon}>
      <Path
        {...SHAPES[icon]}
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});

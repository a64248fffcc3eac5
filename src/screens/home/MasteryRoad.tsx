import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { Icon } from '../../components/ui/Icon';
import { useTheme } from '../../theme/ThemeContext';
import { palette, spacing } from '../../theme/tokens';

/** The learner's car on the road to the test, as far along as `ratio`. */
export function MasteryRoad({ ratio }: { ratio: number }) {
  // Asphalt is also the dark theme's background.
  const backgroundColor = useTheme().isDark ? palette.road : palette.asphalt;
  return (
    <View aria-hidden style={[styles.road, { backgroundColor }]}>
      <View style={[styles.travelled, { flexGrow: ratio }]} />
      <Svg width={30} height={18} viewBox="0 0 30 18">
        <Rect
          x={1}
          y={1}
          width={28}
          height={16}
          rx={5.5}
          fill={palette.learnerCar}
          stroke={palette.white}
          strokeWidth={1.3}
        />
        <Path d="M7 4l4 1v8l-4 1zM23 4l-4 1v8l4 1z" fill={palette.asphalt} opacity={0.7} />
      </Svg>
      <View style={[styles.ahead, { flexGrow: 1 - ratio }]}>
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={palette.otherCar}
            strokeWidth={2}
            strokeDasharray="10 10"
          />
        </Svg>
      </View>
      <Icon icon="flag" color="white" size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  road: {
    height: 42,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingEnd: spacing.lg,
  },
  travelled: { flexBasis: spacing.lg, height: 3, backgroundColor: palette.laneYellow },
  ahead: { flexBasis: 0, overflow: 'hidden' },
});

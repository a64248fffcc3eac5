import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeContext';
import { durationMs, radius, type Accent } from '../../theme/tokens';

type Props = { ratio: number; accent?: Accent; style?: StyleProp<ViewStyle> };

/** Decorative: the text beside it states the value. */
export function ProgressBar({ ratio, accent = 'primary', style }: Props) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: theme.track }, style]}>
      <Animated.View
        style={{
          width: `${Math.min(1, ratio) * 100}%`,
          borderRadius: radius.full,
          backgroundColor: theme[accent].fill,
          transitionProperty: 'width',
          transitionDuration: isMotionReduced ? 0 : durationMs.normal,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', borderRadius: radius.full, overflow: 'hidden' },
});

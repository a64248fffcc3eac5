import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { radius, spacing } from '../../theme/tokens';

const BAR_HEIGHTS = [8, 14, 24, 17, 30, 36, 21, 28, 15, 22, 9];

type Props = { isPlaying: boolean; color: string };

export function Waveform({ isPlaying, color }: Props) {
  const isAnimated = !useReducedMotion() && isPlaying;
  return (
    <View aria-hidden style={[styles.row, !isPlaying && styles.idle]}>
      {BAR_HEIGHTS.map((height, index) => (
        <Animated.View
          key={index}
          style={[
            styles.bar,
            { height, backgroundColor: color },
            isAnimated && [animations.pulse, { animationDelay: (index * 170) % 400 }],
          ]}
        />
      ))}
    </View>
  );
}

const animations = css.create({
  pulse: {
    animationName: css.keyframes({ to: { transform: [{ scaleY: 0.35 }] } }),
    animationDuration: 380,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});

const styles = StyleSheet.create({
  row: { height: 36, flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 1 },
  idle: { opacity: 0.4 },
  bar: { width: 5, borderRadius: radius.full },
});

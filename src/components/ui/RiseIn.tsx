import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { durationMs } from '../../theme/tokens';

/** Slides its children up when it mounts. */
export function RiseIn({ style, ...viewProps }: ViewProps) {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[!isMotionReduced && styles.rise, style]} {...viewProps} />;
}

const styles = css.create({
  rise: {
    animationName: css.keyframes({ from: { opacity: 0.4, transform: [{ translateY: 12 }] } }),
    animationDuration: durationMs.normal,
    animationTimingFunction: 'ease-out',
  },
});

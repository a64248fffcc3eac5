import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';
import { durationMs } from '../../theme/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type Props = {
  ratio: number;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor?: string;
  children?: ReactNode;
};

export function ProgressRing({ ratio, size, strokeWidth, color, trackColor, children }: Props) {
  const theme = useTheme();
  const center = size / 2;
  const ringRadius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circle = { cx: center, cy: center, r: ringRadius, strokeWidth, fill: 'none' };

  const drawnRatio = useSharedValue(0);
  useEffect(() => {
    drawnRatio.set(withTiming(ratio, { duration: durationMs.normal }));
  }, [drawnRatio, ratio]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnRatio.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor ?? theme.track} />
          {ratio > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

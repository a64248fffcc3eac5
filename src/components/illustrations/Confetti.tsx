import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeContext';
import { palette, radius } from '../../theme/tokens';

const BURST_DURATION_MS = 2000;
const PIECE_COUNT = 36;
const FALL_DISTANCE = 380;
/** Successive multiples of this angle, in radians, spread evenly around a circle. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

type PieceProps = { index: number; burstRadius: number; progress: SharedValue<number> };

function ConfettiPiece({ index, burstRadius, progress }: PieceProps) {
  const theme = useTheme();
  const colors = [
    palette.laneYellow,
    theme.primary.fill,
    theme.success.fill,
    theme.error.fill,
    theme.test.fill,
  ];
  const distance = burstRadius * Math.sqrt((index + 1) / PIECE_COUNT);
  const offsetX = distance * Math.cos(index * GOLDEN_ANGLE);
  const offsetY = distance * Math.sin(index * GOLDEN_ANGLE);

  const animatedStyle = useAnimatedStyle(() => {
    const elapsedFraction = progress.get();
    const expansion = 1 - (1 - elapsedFraction) ** 5;
    return {
      opacity: interpolate(elapsedFraction, [0, 0.03, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: offsetX * expansion },
        { translateY: offsetY * expansion + FALL_DISTANCE * elapsedFraction ** 2 },
        { rotate: `${index + (offsetX * elapsedFraction) / 16}rad` },
        { scaleY: Math.cos(index + elapsedFraction * 14) },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        index % 3 === 0 ? styles.roundPiece : styles.rectangularPiece,
        { backgroundColor: colors[index % colors.length] },
        animatedStyle,
      ]}
    />
  );
}

function ConfettiBurst() {
  const { width } = useWindowDimensions();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View aria-hidden testID="confetti" style={styles.overlay}>
      <View style={styles.origin}>
        {Array.from({ length: PIECE_COUNT }, (_, index) => (
          <ConfettiPiece key={index} index={index} burstRadius={width / 2} progress={progress} />
        ))}
      </View>
    </View>
  );
}

/** Covers its parent with one burst on mount. Draws nothing under reduced motion. */
export function Confetti() {
  return useReducedMotion() ? null : <ConfettiBurst />;
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  origin: { position: 'absolute', top: '22%', left: '50%' },
  roundPiece: { position: 'absolute', width: 10, height: 10, borderRadius: radius.full },
  rectangularPiece: { position: 'absolute', width: 8, height: 15, borderRadius: 2 },
});

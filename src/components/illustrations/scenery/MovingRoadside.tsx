import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { G } from 'react-native-svg';

import { NEAREST_SCALE, type SceneryDefinition } from './perspective';
import { SceneryLayer } from './SceneryLayer';

/** The rows repeat at this ratio of scales, so zooming one view by it loops without a seam. */
const CYCLE_ZOOM = 3;
/** Enough rows for the farthest to be too small to notice when the loop restarts. */
const ROW_COUNT = 21;
/** The layer is drawn larger than the view and starts scaled down, which limits upscaling blur. */
const OVERSCAN = 1.6;

type Props = { scenery: SceneryDefinition; isMoving: boolean };

export function MovingRoadside({ scenery: { rows, cycleDurationMs }, isMoving }: Props) {
  const isReducedMotion = useReducedMotion();
  const cycleCount = useSharedValue(0);

  useEffect(() => {
    if (!isMoving || isReducedMotion) return;
    const timing = { duration: cycleDurationMs, easing: Easing.linear };
    cycleCount.set(withRepeat(withTiming(cycleCount.get() + 1, timing), -1));
    return () => cancelAnimation(cycleCount);
  }, [cycleCount, cycleDurationMs, isMoving, isReducedMotion]);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ scale: CYCLE_ZOOM ** (cycleCount.get() % 1) / OVERSCAN }],
  }));

  const nearToFarRows = Array.from({ length: ROW_COUNT }, (_, index) => (
    <G key={index} transform={`scale(${NEAREST_SCALE / CYCLE_ZOOM ** (index / rows.length)})`}>
      {rows[index % rows.length]}
    </G>
  ));

  return (
    <Animated.View style={[styles.layer, zoomStyle]}>
      <SceneryLayer overscan={OVERSCAN}>{nearToFarRows.reverse()}</SceneryLayer>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: `${(1 - OVERSCAN) * 50}%` },
});

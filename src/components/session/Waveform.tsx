import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { radius } from '../../theme/tokens';

const BAR_HEIGHTS = [8, 14, 24, 17, 30, 36, 21, 28, 15, 22, 9];
const BAR_WIDTH = 5;
const BAR_PITCH = 10;

// The bars are interleaved in three layers, so three animations move all of them.
const LAYER_DELAYS_MS = [0, 250, 130];

type Props = { isPlaying: boolean; color: string };

export const Waveform = memo(function Waveform({ isPlaying, color }: Props) {
  const isAnimated = !useReducedMotion() && isPlaying;
  return (
    <View aria-hidden style={[styles.waveform, !isPlaying && styles.idle]}>
      {LAYER_DELAYS_MS.map((animationDelay, layerIndex) => (
        <Animated.View
          key={layerIndex}
          style={[styles.layer, isAnimated && [animations.pulse, { animationDelay }]]}
        >
          {BAR_HEIGHTS.map(
            (height, index) =>
              index % LAYER_DELAYS_MS.length === layerIndex && (
                <View
                  key={index}
                  style={[styles.bar, { height, left: index * BAR_PITCH, backgroundColor: color }]}
                />
              ),
          )}
        </Animated.View>
      ))}
    </View>
  );
});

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
  waveform: { width: (BAR_HEIGHTS.length - 1) * BAR_PITCH + BAR_WIDTH, height: 36 },
  idle: { opacity: 0.4 },
  layer: { position: 'absolute', width: '100%', height: '100%', justifyContent: 'center' },
  bar: { position: 'absolute', width: BAR_WIDTH, borderRadius: radius.full },
});

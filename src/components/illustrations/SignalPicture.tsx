import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';
import { ARM_SIGNALS } from './signals/armSignals';
import { CONTROL_SIGNALS } from './signals/controlSignals';
import { DIRECTION_SIGNALS } from './signals/directionSignals';
import { HandImage } from './signals/HandImage';
import { SIGNAL_CANVAS } from './signals/signalScene';

const SIGNAL_SCENES = { ...DIRECTION_SIGNALS, ...CONTROL_SIGNALS, ...ARM_SIGNALS };

export const SIGNAL_ILLUSTRATION_IDS = Object.keys(SIGNAL_SCENES);

function SvgLayer({ children }: { children: ReactElement }) {
  const viewBox = `0 0 ${SIGNAL_CANVAS.width} ${SIGNAL_CANVAS.height}`;
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

type Props = { illustrationId: string; style?: StyleProp<ViewStyle> };

/** Fills its parent's width at 4:3. An unknown `illustrationId` draws only the tinted ground. */
export function SignalPicture({ illustrationId, style }: Props) {
  const theme = useTheme();
  const scene = SIGNAL_SCENES[illustrationId];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: theme.primary.tint }, style]}>
      {scene?.background && <SvgLayer>{scene.background}</SvgLayer>}
      {scene?.hands.map((hand) => (
        <HandImage key={hand.pose} {...hand} />
      ))}
      {scene?.foreground && <SvgLayer>{scene.foreground}</SvgLayer>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: SIGNAL_CANVAS.width / SIGNAL_CANVAS.height,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

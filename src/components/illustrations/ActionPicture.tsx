import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { colors } from './action/colors';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './action/geometry';
import { Backdrop } from './action/parts/primitives';
import { SCENES } from './action/scenes';

const VIEW_BOX = `0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`;

type Props = { illustrationId: string; style?: StyleProp<ViewStyle> };

export const ActionPicture = memo(function ActionPicture({ illustrationId, style }: Props) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
        <Backdrop color={colors.grass}>{SCENES[illustrationId]?.()}</Backdrop>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT, overflow: 'hidden' },
});

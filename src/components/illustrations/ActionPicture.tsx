import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { palette } from '../../theme/tokens';
import { SCENES } from './action/scenes';

type Props = { illustrationId: string; style?: StyleProp<ViewStyle> };

export const ActionPicture = memo(function ActionPicture({ illustrationId, style }: Props) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 160 120" preserveAspectRatio="xMidYMid slice">
        {SCENES[illustrationId]?.()}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 4 / 3, overflow: 'hidden', backgroundColor: palette.grass },
});

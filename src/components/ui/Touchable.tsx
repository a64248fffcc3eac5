import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { minimumHeight } from '../../theme/tokens';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a role, a 48-point target and press feedback. */
export function Touchable({ role = 'button', style, ...pressableProps }: Props) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: minimumHeight.touchTarget, minWidth: minimumHeight.touchTarget },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
});

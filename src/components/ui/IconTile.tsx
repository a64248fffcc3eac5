import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { radius, type Accent } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; accent?: Accent };

export function IconTile({ icon, accent = 'primary' }: Props) {
  return (
    <View style={[styles.tile, { backgroundColor: useTheme()[accent].tint }]}>
      <Icon icon={icon} color={accent} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: radius.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

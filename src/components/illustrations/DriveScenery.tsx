import { type StyleProp, View, type ViewStyle } from 'react-native';

import { palette } from '../../theme/tokens';

export type DriveSetting = 'parking_lot' | 'street' | 'highway';

type Props = { setting: DriveSetting; isMoving: boolean; style?: StyleProp<ViewStyle> };

export function DriveScenery({ style }: Props) {
  return <View aria-hidden style={[{ backgroundColor: palette.road }, style]} />;
}

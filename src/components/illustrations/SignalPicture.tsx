import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';

export const SIGNAL_ILLUSTRATION_IDS = [
  'signal_turn_left',
  'signal_turn_right',
  'signal_go_straight',
  'signal_stop',
  'signal_slow_down',
  'signal_turn_around',
  'signal_change_lane_left',
  'signal_change_lane_right',
  'signal_pull_over',
  'signal_back_up',
  'signal_all_good',
  'signal_turn_signal_on',
  'signal_sound_horn',
  'signal_start_engine',
  'signal_wipers_on',
  'signal_lower_window',
  'signal_arm_left',
  'signal_arm_right',
  'signal_arm_stop',
];

type Props = { illustrationId: string; style?: StyleProp<ViewStyle> };

export function SignalPicture({ style }: Props) {
  const backgroundColor = useTheme().primary.tint;
  return (
    <View aria-hidden style={[{ width: '100%', aspectRatio: 4 / 3, backgroundColor }, style]} />
  );
}

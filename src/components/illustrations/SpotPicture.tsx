import { View } from 'react-native';

export type SpotPictureName =
  | 'city'
  | 'highway'
  | 'no_results'
  | 'no_starred'
  | 'no_attempts'
  | 'all_mastered'
  | 'microphone_off'
  | 'speech_unavailable'
  | 'sound_off'
  | 'paused'
  | 'breakdown'
  | 'storage_error'
  | 'download'
  | 'check_in'
  | 'declaration'
  | 'vehicle_check'
  | 'opening_statement'
  | 'drive'
  | 'result';

type Props = { name: SpotPictureName; width?: number };

export function SpotPicture({ width = 160 }: Props) {
  return <View aria-hidden style={{ width, aspectRatio: 4 / 3 }} />;
}

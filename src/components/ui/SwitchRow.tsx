import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeContext';
import { palette, radius } from '../../theme/tokens';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

type Props = Omit<RowProps, 'trailing'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

/** The whole row is the switch. The platform's Switch ignores an in-app change of direction. */
export function SwitchRow({ isOn, onChange, style, testID, ...rowProps }: Props) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      testID={testID}
      style={[styles.row, style]}
    >
      <Row trailing={indicator} {...rowProps} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { justifyContent: 'center' },
  track: {
    width: 50,
    padding: 3,
    flexDirection: 'row',
    borderRadius: radius.full,
    backgroundColor: palette.otherCar,
  },
  trackOn: { justifyContent: 'flex-end', backgroundColor: theme.primary.solid },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: palette.white },
}));

import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeContext';
import { cardShadow, radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>(props: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="small"
              weight="semibold"
              align="center"
              color={isSelected ? 'primary' : 'secondary'}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.md,
    backgroundColor: theme.track,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md - 2,
  },
  selected: theme.isDark
    ? { backgroundColor: theme.primary.tint, boxShadow: `inset 0 0 0 1.5px ${theme.primary.fill}` }
    : { backgroundColor: theme.background, boxShadow: cardShadow },
}));

import { StyleSheet } from 'react-native';

import { minimumHeight, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { RadioCard } from './Card';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  testID?: string;
};

/** One option of a single-choice filter. */
export function Chip({ label, isSelected, onPress, testID }: Props) {
  const color = isSelected ? 'primary' : 'secondary';
  return (
    <RadioCard isSelected={isSelected} onPress={onPress} testID={testID} style={styles.chip}>
      <AppText variant="small" weight="semibold" color={color} style={styles.label}>
        {label}
      </AppText>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 0,
    paddingHorizontal: spacing.md + 2,
    borderRadius: minimumHeight.touchTarget / 2,
  },
  label: { flexShrink: 1 },
});

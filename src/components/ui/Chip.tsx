import type { LucideIcon } from 'lucide-react-native';

import type { Language } from '../../domain/languages';
import { createThemedStyles } from '../../theme/ThemeContext';
import { minimumHeight, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { RadioCard } from './Card';
import { Icon } from './Icon';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  language?: Language;
  testID?: string;
};

/** One option of a single-choice filter. */
export function Chip({ label, isSelected, onPress, icon, language, testID }: Props) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'secondary';
  return (
    <RadioCard isSelected={isSelected} onPress={onPress} testID={testID} style={styles.chip}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <AppText
        variant="small"
        weight="semibold"
        color={color}
        language={language}
        style={styles.label}
      >
        {label}
      </AppText>
    </RadioCard>
  );
}

const useStyles = createThemedStyles(() => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingVertical: 0,
    paddingHorizontal: spacing.md + 2,
    borderRadius: minimumHeight.touchTarget / 2,
  },
  label: { flexShrink: 1 },
}));

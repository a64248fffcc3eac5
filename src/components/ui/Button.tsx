import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeContext';
import { minimumHeight, radius, spacing } from '../../theme/tokens';
import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'tinted' | 'outline' | 'plain' | 'danger';

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  /** A pill is the smaller, fully rounded size for secondary actions. */
  isPill?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  /** Limits the text size of a button in a header. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

const LABEL_COLORS: Record<Variant, TextColor> = {
  primary: 'white',
  secondary: 'default',
  tinted: 'primary',
  outline: 'primary',
  plain: 'primary',
  danger: 'white',
};

export function Button({
  label,
  variant = 'primary',
  isPill,
  icon,
  isDisabled,
  maxFontSizeMultiplier = 2,
  style,
  ...touchableProps
}: Props) {
  const styles = useStyles();
  const color = isDisabled ? 'secondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      disabled={isDisabled}
      style={[
        styles.button,
        styles[variant],
        isPill && styles.pill,
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={isPill ? 18 : 20} color={color} />}
      <AppText
        variant={isPill ? 'small' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    minHeight: minimumHeight.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  pill: {
    minHeight: minimumHeight.touchTarget,
    borderRadius: minimumHeight.touchTarget / 2,
    paddingHorizontal: spacing.md + 2,
  },
  primary: { backgroundColor: theme.primary.solid },
  secondary: { backgroundColor: theme.card, borderWidth: 1, borderColor: theme.border },
  tinted: { backgroundColor: theme.primary.tint },
  outline: { backgroundColor: theme.background, borderWidth: 1, borderColor: theme.border },
  plain: {},
  danger: { backgroundColor: theme.error.solid },
  disabled: { backgroundColor: theme.track },
  label: { flexShrink: 1 },
}));

import type { ComponentProps } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeContext';
import { cardShadow, radius, spacing } from '../../theme/tokens';
import { Touchable } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function PressableCard({ style, ...touchableProps }: ComponentProps<typeof Touchable>) {
  return <Touchable style={[useStyles().card, style]} {...touchableProps} />;
}

type RadioCardProps = ComponentProps<typeof Touchable> & { isSelected: boolean };

export function RadioCard({ isSelected, style, ...touchableProps }: RadioCardProps) {
  const styles = useStyles();
  return (
    <PressableCard
      role="radio"
      aria-checked={isSelected}
      style={[isSelected && styles.selected, touchableProps.disabled && styles.disabled, style]}
      {...touchableProps}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    boxShadow: cardShadow,
  },
  selected: {
    borderColor: theme.primary.fill,
    backgroundColor: theme.primary.tint,
    boxShadow: `inset 0 0 0 1px ${theme.primary.fill}`,
  },
  disabled: { opacity: 0.45 },
}));

import type { ComponentProps } from 'react';

import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = ComponentProps<typeof Icon> & {
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tinted' | 'solid';
  isDisabled?: boolean;
  testID?: string;
};

const ICON_COLORS = { plain: 'default', tinted: 'primary', solid: 'white' } as const;

export function IconButton({
  label,
  onPress,
  variant = 'plain',
  isDisabled,
  testID,
  ...iconProps
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      testID={testID}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon size={variant === 'plain' ? 24 : 20} color={ICON_COLORS[variant]} {...iconProps} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  plain: {},
  tinted: { backgroundColor: theme.primary.tint },
  solid: { backgroundColor: theme.primary.solid },
  disabled: { opacity: 0.3 },
}));

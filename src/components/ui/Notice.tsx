import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '../../domain/languages';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing, type Accent } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  message: string;
  title?: string;
  accent?: Accent;
  /** The language of `message`; the interface language when omitted. */
  language?: Language;
  /** An action under the message. */
  children?: ReactNode;
  testID?: string;
};

export function Notice(props: Props) {
  const { icon, message, title, accent = 'warning', language, children, testID } = props;
  const theme = useTheme();
  return (
    <View testID={testID} style={[styles.notice, { backgroundColor: theme[accent].tint }]}>
      <Icon icon={icon} color={accent} />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText weight="semibold" color={accent}>
            {title}
          </AppText>
        )}
        <AppText variant="small" language={language}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md + 2,
    borderRadius: radius.md,
  },
  texts: { flex: 1, gap: spacing.xs },
});

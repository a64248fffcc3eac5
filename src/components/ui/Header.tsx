import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '../../hooks/useGoBack';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title?: string;
  /** `back` and `close` leave the screen; `none` is the large title of a tab's first screen. */
  exit?: 'back' | 'close' | 'none';
  /** Follows the title. */
  children?: ReactNode;
};

export function Header({ title, exit = 'back', children }: Props) {
  const t = useTranslator();
  const goBack = useGoBack();
  return (
    <View style={[styles.header, exit !== 'none' && styles.withExit]}>
      {exit !== 'none' && (
        <IconButton
          icon={exit === 'back' ? 'chevron-left' : 'x'}
          label={t(`common.${exit}`)}
          onPress={goBack}
          isDirectional
          testID="exit"
        />
      )}
      {title !== undefined && (
        <AppText
          variant={exit === 'none' ? 'title' : 'heading'}
          role="heading"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.lg,
  },
  withExit: { paddingStart: spacing.xs },
  title: { flex: 1 },
});

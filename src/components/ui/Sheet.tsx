import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollDivider } from '../../hooks/useScrollDivider';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { DirectionView } from './DirectionView';
import { IconButton } from './IconButton';
import { RiseIn } from './RiseIn';

type Props = { title: string; onClose: () => void; footer?: ReactNode; children: ReactNode };

/** A modal bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const styles = useStyles();
  const t = useTranslator();
  const insets = useSafeAreaInsets();
  const { scrollViewProps, footerStyle } = useScrollDivider(Boolean(footer));
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <DirectionView style={[styles.scrim, { paddingTop: insets.top + spacing.lg }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <RiseIn
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={styles.header}>
            <AppText
              variant="heading"
              role="heading"
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} testID="close-sheet" />
          </View>
          <ScrollView
            {...scrollViewProps}
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={[styles.footer, footerStyle]}>{footer}</View> : null}
        </RiseIn>
      </DirectionView>
    </Modal>
  );
}

const useStyles = createThemedStyles((theme) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: theme.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: theme.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));

import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslator } from '../../i18n/TranslatorContext';
import { palette, radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RiseIn } from './RiseIn';

const TOAST_TIMEOUT_MS = 3500;

/** Covers the header, so that the choices and the main action stay in view. */
export function Toast() {
  const t = useTranslator();
  const insets = useSafeAreaInsets();
  const { toast, hideToast } = useStore(useRuntime().toastStore);
  const message = toast && t(toast.messageKey);
  useAnnouncement(message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!message) return null;
  return (
    <RiseIn role="alert" style={[styles.toast, { top: insets.top + spacing.xs }]}>
      <Icon icon="circle-alert" color="white" />
      <AppText variant="small" weight="semibold" color="white" style={styles.message}>
        {message}
      </AppText>
    </RiseIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.md,
    backgroundColor: palette.road,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});

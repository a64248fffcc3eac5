import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Notice } from '../../components/ui/Notice';
import { LinkRow, RowGroup } from '../../components/ui/RowGroup';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useProgressWriter } from '../../hooks/useProgress';
import { useServices } from '../../hooks/useRuntime';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

export function AppSettings() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { device } = useServices();
  const writeProgress = useProgressWriter();
  const [resetStatus, setResetStatus] = useState<'idle' | 'confirming' | 'done'>('idle');
  useAnnouncement(resetStatus === 'done' ? t('settings.reset.done') : null);
  useFocusEffect(useCallback(() => () => setResetStatus('idle'), []));

  function resetProgress() {
    const isReset = writeProgress((actions) => actions.resetProgress());
    setResetStatus(isReset ? 'done' : 'idle');
  }

  return (
    <>
      <RowGroup title={t('settings.groups.app')}>
        <LinkRow
          icon="info"
          title={t('about.title')}
          subtitle={t('about.version', { version: device.getAppVersion() })}
          onPress={() => navigation.navigate('About')}
          testID="setting-about"
        />
        {/* The result replaces the row, so it is in view without scrolling. */}
        {resetStatus === 'done' ? (
          <View style={styles.result}>
            <Notice icon="circle-check" accent="success" message={t('settings.reset.done')} />
          </View>
        ) : (
          <LinkRow
            icon="rotate-ccw"
            accent="error"
            title={t('settings.reset.action')}
            onPress={() => setResetStatus('confirming')}
            testID="setting-reset"
          />
        )}
      </RowGroup>
      <AppText variant="caption" color="secondary" align="center">
        {t('common.notAffiliated')}
      </AppText>
      {resetStatus === 'confirming' && (
        <ConfirmSheet
          title={t('settings.reset.title')}
          message={t('settings.reset.message')}
          confirmLabel={t('settings.reset.confirm')}
          onConfirm={resetProgress}
          onCancel={() => setResetStatus('idle')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { paddingVertical: spacing.md },
});

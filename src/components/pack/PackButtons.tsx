import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { PackStoreState } from '../../store/packStore';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { getPackMegabytes } from './packText';

type Props = { pack: PackStoreState };

const TRANSFER_BUTTONS = {
  downloading: { action: 'pause', icon: 'pause', labelKey: 'pack.pause', variant: 'tinted' },
  paused: { action: 'download', icon: 'download', labelKey: 'pack.resume', variant: 'primary' },
  failed: {
    action: 'download',
    icon: 'rotate-cw',
    labelKey: 'common.tryAgain',
    variant: 'primary',
  },
} as const;

function InstalledPackButtons({ pack }: Props) {
  const t = useTranslator();
  const [isConfirming, setIsConfirming] = useState(false);
  const size = getPackMegabytes(pack);
  return (
    <>
      {pack.isUpdateAvailable && (
        <Button
          icon="download"
          label={t('pack.update', { size })}
          onPress={() => void pack.download()}
          testID="pack-update"
        />
      )}
      <Button
        variant="secondary"
        icon="trash-2"
        label={t('pack.delete.action', { size })}
        onPress={() => setIsConfirming(true)}
        testID="pack-delete"
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('pack.delete.title')}
          message={t('pack.delete.message')}
          confirmLabel={t('pack.delete.confirm')}
          onConfirm={() => void pack.remove()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function PackButtons({ pack }: Props) {
  const t = useTranslator();
  if (pack.state === 'ready') return <InstalledPackButtons pack={pack} />;
  if (pack.state === 'absent') {
    return (
      <Button
        label={t('pack.download', { size: getPackMegabytes(pack) })}
        onPress={() => void pack.download()}
        testID="pack-download"
      />
    );
  }

  const { action, icon, labelKey, variant } = TRANSFER_BUTTONS[pack.state];
  return (
    <View style={styles.buttons}>
      <Button
        variant={variant}
        icon={icon}
        label={t(labelKey)}
        onPress={() => void pack[action]()}
        testID={`pack-${action}`}
        style={styles.button}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => void pack.cancel()}
        testID="pack-cancel"
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});

import { useState } from 'react';

import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { StartupFailure } from '../../store/startup';

type Props = { failure: StartupFailure; onRetry: () => void; onEraseDatabase: () => void };

export function StartupFailureScreen({ failure, onRetry, onEraseDatabase }: Props) {
  const t = useTranslator();
  const [isConfirming, setIsConfirming] = useState(false);

  const footer = (
    <>
      <Button label={t('common.tryAgain')} onPress={onRetry} testID="retry-startup" />
      {failure !== 'startup' && (
        <Button
          variant="plain"
          label={t('recovery.erase.action')}
          onPress={() => setIsConfirming(true)}
          testID="erase-database"
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        picture="storage_error"
        title={t(`recovery.${failure}.title`)}
        message={t(`recovery.${failure}.message`)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('recovery.erase.title')}
          message={t('recovery.erase.message')}
          confirmLabel={t('recovery.erase.confirm')}
          onConfirm={() => {
            setIsConfirming(false);
            onEraseDatabase();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

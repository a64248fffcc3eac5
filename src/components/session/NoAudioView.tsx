import { useGoBack } from '../../hooks/useGoBack';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

/** Ends a session whose clips cannot play. */
export function NoAudioView() {
  const t = useTranslator();
  const goBack = useGoBack();
  return (
    <Screen
      header={<Header exit="close" />}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <EmptyState
        picture="sound_off"
        title={t('session.noAudio.title')}
        message={t('session.noAudio.message')}
      />
    </Screen>
  );
}

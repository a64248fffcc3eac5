import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ExitGuard } from './ExitGuard';

type Props = { onRetry: () => void; onExitPromptChange?: (isOpen: boolean) => void };

export function SaveErrorNotice({ onRetry, onExitPromptChange }: Props) {
  const t = useTranslator();
  useAnnouncement(t('session.saveFailed'));
  return (
    <>
      <Notice icon="triangle-alert" accent="error" message={t('session.saveFailed')}>
        <Button variant="outline" isPill label={t('common.tryAgain')} onPress={onRetry} />
      </Notice>
      <ExitGuard messages="session.unsaved" onOpenChange={onExitPromptChange} />
    </>
  );
}

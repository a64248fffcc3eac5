import { Notice } from '../../components/ui/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../i18n/TranslatorContext';

const NOTICE_STYLES = {
  timeout: { icon: 'ear', accent: 'warning' },
  failed: { icon: 'circle-alert', accent: 'error' },
  denied: { icon: 'mic-off', accent: 'warning' },
  unavailable: { icon: 'headphones', accent: 'primary' },
} as const;

type Props = { status: keyof typeof NOTICE_STYLES };

/** Says why there is no score, and what to do next. */
export function SpeechNotice({ status }: Props) {
  const t = useTranslator();
  const title = t(`speech.${status}.title`);
  useAnnouncement(title);
  return (
    <Notice
      {...NOTICE_STYLES[status]}
      title={title}
      message={t(`speech.${status}.message`)}
      testID="speech-notice"
    />
  );
}

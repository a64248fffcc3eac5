import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ear from 'lucide-react-native/icons/ear';
import Headphones from 'lucide-react-native/icons/headphones';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const NOTICE_STYLES = {
  timeout: { icon: Ear, accent: 'warning' },
  failed: { icon: CircleAlert, accent: 'error' },
  denied: { icon: MicOff, accent: 'warning' },
  unavailable: { icon: Headphones, accent: 'primary' },
} as const;

type Props = { status: keyof typeof NOTICE_STYLES };

/** Says why there is no score, and what to do next. */
export function SpeechNotice({ status }: Props) {
  const { t } = useTranslation();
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

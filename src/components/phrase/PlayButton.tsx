import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Download from 'lucide-react-native/icons/download';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePhrasePlayback, type PlaybackRequest } from '../../hooks/usePhrasePlayback';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

// Neither label changes while the clip plays: a screen reader would speak over it.

/** A round play button. `text` is the phrase, for the accessibility label. */
export function PlayButton({ text, ...request }: PlaybackRequest & { text: string }) {
  const { t } = useTranslation();
  const { isPlaying, needsDownload, togglePlayback } = usePhrasePlayback(request);
  const idleIcon = needsDownload ? Download : Play;
  return (
    <IconButton
      icon={isPlaying ? AudioLines : idleIcon}
      variant={isPlaying ? 'solid' : 'tinted'}
      label={needsDownload ? t('common.downloadFrenchAudio') : t('common.playPhrase', { text })}
      onPress={togglePlayback}
      testID="play"
    />
  );
}

type LabelledProps = PlaybackRequest & {
  label: string;
  icon?: LucideIcon;
  isPill?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function LabelledPlayButton(props: LabelledProps) {
  const { label, icon = Volume2, isPill = true, isDisabled, style, ...request } = props;
  const { t } = useTranslation();
  const { isPlaying, needsDownload, togglePlayback } = usePhrasePlayback(request);
  const idleIcon = needsDownload ? Download : icon;
  return (
    <Button
      icon={isPlaying ? AudioLines : idleIcon}
      variant={isPlaying ? 'primary' : 'outline'}
      label={needsDownload ? t('common.downloadFrenchAudio') : label}
      isPill={isPill}
      isDisabled={isDisabled}
      onPress={togglePlayback}
      style={style}
    />
  );
}

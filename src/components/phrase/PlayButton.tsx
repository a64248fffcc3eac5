import type { TFunction } from 'i18next';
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

// No label changes while the clip plays: a screen reader would speak over it.

/** The icon, label and press handler of a play button, which can offer the download instead. */
function getControlProps(
  playback: ReturnType<typeof usePhrasePlayback>,
  playIcon: LucideIcon,
  playLabel: string,
  t: TFunction,
) {
  const { isPlaying, needsDownload, togglePlayback } = playback;
  const idleIcon = needsDownload ? Download : playIcon;
  return {
    icon: isPlaying ? AudioLines : idleIcon,
    label: needsDownload ? t('common.downloadFrenchAudio') : playLabel,
    onPress: togglePlayback,
  };
}

/** A round play button. `text` is the phrase, for the accessibility label. */
export function PlayButton({ text, ...request }: PlaybackRequest & { text: string }) {
  const { t } = useTranslation();
  const playback = usePhrasePlayback(request);
  return (
    <IconButton
      {...getControlProps(playback, Play, t('common.playPhrase', { text }), t)}
      variant={playback.isPlaying ? 'solid' : 'tinted'}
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
  const playback = usePhrasePlayback(request);
  return (
    <Button
      {...getControlProps(playback, icon, label, t)}
      variant={playback.isPlaying ? 'primary' : 'outline'}
      isPill={isPill}
      isDisabled={isDisabled}
      style={style}
    />
  );
}

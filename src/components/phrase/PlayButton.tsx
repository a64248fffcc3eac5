import type { TFunction } from 'i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePhrasePlayback, type PlaybackRequest } from '../../hooks/usePhrasePlayback';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

// No label changes while the clip plays: a screen reader would speak over it.

/** The icon, label and press handler of a play button, which can offer the download instead. */
function getControlProps(
  playback: ReturnType<typeof usePhrasePlayback>,
  playIcon: IconName,
  playLabel: string,
  t: TFunction,
) {
  const { isPlaying, needsDownload, togglePlayback } = playback;
  const idleIcon = needsDownload ? 'download' : playIcon;
  return {
    icon: isPlaying ? 'audio-lines' : idleIcon,
    label: needsDownload ? t('common.downloadFrenchAudio') : playLabel,
    onPress: togglePlayback,
  };
}

/** A round play button. `text` is the phrase, for the accessibility label. */
export function PlayButton({ text, ...request }: PlaybackRequest & { text: string }) {
  const t = useTranslator();
  const playback = usePhrasePlayback(request);
  return (
    <IconButton
      {...getControlProps(playback, 'play', t('common.playPhrase', { text }), t)}
      variant={playback.isPlaying ? 'solid' : 'tinted'}
      testID="play"
    />
  );
}

type LabelledProps = PlaybackRequest & {
  label: string;
  icon?: IconName;
  isPill?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function LabelledPlayButton(props: LabelledProps) {
  const { label, icon = 'volume-2', isPill = true, isDisabled, style, ...request } = props;
  const t = useTranslator();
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

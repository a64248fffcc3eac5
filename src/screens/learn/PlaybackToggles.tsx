import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import type { Speed, Voice } from '../../domain/clip';
import { useHeardLanguage, useProfile } from '../../hooks/useProfile';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

export type PlaybackOptions = { voice: Voice; speed: Speed };

type Props = PlaybackOptions & { onChange: (options: PlaybackOptions) => void };

/** The voice and speed of one row, or the download link while there is nothing to play. */
export function PlaybackToggles({ voice, speed, onChange }: Props) {
  const t = useTranslator();
  const navigation = useNavigation();
  const needsDownload = useProfile().testLanguage !== useHeardLanguage();

  if (needsDownload) {
    return (
      <TextButton
        label={t('common.downloadFrenchAudio')}
        onPress={() => navigation.navigate('FrenchPack')}
      />
    );
  }

  const isSlow = speed === 'slow';
  const voiceLabel = t(`learn.voices.${voice}`);
  const speedLabel = t(isSlow ? 'common.slow' : 'learn.normalSpeed');
  return (
    <>
      <TextButton
        icon="user-round"
        label={voiceLabel}
        aria-label={t('learn.voiceToggle', { value: voiceLabel })}
        onPress={() => onChange({ voice: voice === 'female' ? 'male' : 'female', speed })}
        testID="toggle-voice"
      />
      <TextButton
        icon={isSlow ? 'snail' : 'gauge'}
        label={speedLabel}
        aria-label={t('learn.speedToggle', { value: speedLabel })}
        onPress={() => onChange({ voice, speed: isSlow ? 'normal' : 'slow' })}
        testID="toggle-speed"
      />
    </>
  );
}

type TextButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  'aria-label'?: string;
  testID?: string;
};

function TextButton({ icon, label, ...touchableProps }: TextButtonProps) {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      {icon && <Icon icon={icon} color="secondary" size={16} />}
      <AppText variant="small" color="secondary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    // Wide enough for either label, so that a toggle does not move its neighbour.
    minWidth: 92,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';

import { LabelledPlayButton } from '../../components/phrase/PlayButton';
import { SPEEDS, VOICES } from '../../domain/clip';
import { useHeardLanguage, useProfile } from '../../hooks/useProfile';
import { useIsLargeText } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

/** One button per voice and speed, or one download button while there is nothing to play. */
export function PlaybackGrid({ phraseId }: { phraseId: string }) {
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  const needsDownload = useProfile().testLanguage !== useHeardLanguage();

  if (needsDownload) {
    return (
      <LabelledPlayButton
        phraseId={phraseId}
        label={t('common.downloadFrenchAudio')}
        isPill={false}
      />
    );
  }

  return (
    <View style={styles.grid}>
      {VOICES.flatMap((voice) =>
        SPEEDS.map((speed) => (
          <LabelledPlayButton
            key={`${voice}-${speed}`}
            phraseId={phraseId}
            voice={voice}
            speed={speed}
            icon={speed === 'slow' ? 'snail' : undefined}
            label={t(speed === 'slow' ? `learn.slowVoices.${voice}` : `learn.voices.${voice}`)}
            isPill={false}
            style={[styles.button, isLargeText && styles.fullWidth]}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexBasis: '40%', flexGrow: 1, paddingHorizontal: spacing.xs },
  fullWidth: { flexBasis: '100%' },
});

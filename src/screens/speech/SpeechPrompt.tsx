import { StyleSheet, View } from 'react-native';

import { MeaningText } from '../../components/phrase/MeaningText';
import { LabelledPlayButton } from '../../components/phrase/PlayButton';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { getPlainText, type Wording } from '../../domain/content';
import { useHeardLanguage, useProfile } from '../../hooks/useProfile';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

type Props = Wording & { isPlaybackDisabled: boolean };

export function SpeechPrompt({ meaning, phrase, isPlaybackDisabled }: Props) {
  const t = useTranslator();
  const { testLanguage } = useProfile();
  const hasAudio = useHeardLanguage() === testLanguage;
  const playback = { phraseId: phrase.id, isDisabled: isPlaybackDisabled, style: styles.button };
  return (
    <Card style={styles.card}>
      <AppText variant="small" color="secondary">
        {t('speech.sayThis')}
      </AppText>
      <AppText variant={useIsCompact() ? 'heading' : 'title'} language={testLanguage}>
        {getPlainText(phrase, testLanguage)}
      </AppText>
      <MeaningText meaningId={meaning.id} color="primary" />
      <View style={styles.buttons}>
        <LabelledPlayButton {...playback} speed="normal" label={t('common.listen')} />
        {hasAudio && (
          <LabelledPlayButton {...playback} speed="slow" icon="snail" label={t('common.slow')} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});

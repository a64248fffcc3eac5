import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MeaningText } from '../../components/phrase/MeaningText';
import { LabelledPlayButton } from '../../components/phrase/PlayButton';
import { AppText } from '../../components/ui/AppText';
import { Header } from '../../components/ui/Header';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { getWording } from '../../data/content';
import { GUIDE } from '../../data/guide';
import { getPlainText } from '../../domain/content';
import { useProfile } from '../../hooks/useProfile';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getLineHeight } from '../../theme/fonts';
import { palette, radius, spacing } from '../../theme/tokens';

export function ExaminerCardScreen() {
  const t = useTranslator();
  const { testLanguage } = useProfile();
  const { width, height } = useWindowDimensions();
  // As large as fits without scrolling, whatever the system text size is.
  const fontSize = Math.floor(Math.min(width * 0.105, height * 0.05));
  const { meaning, phrase } = getWording(GUIDE.examinerCardPhraseId);

  useKeepAwake();

  return (
    <Screen
      header={<Header exit="close" title={t('testDay.card.title')} />}
      footer={<LabelledPlayButton phraseId={phrase.id} label={t('common.play')} isPill={false} />}
    >
      <Notice icon="square-parking" message={t('testDay.card.warning')} />
      <View style={styles.card}>
        <AppText
          variant="display"
          color="white"
          align="center"
          language={testLanguage}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: getLineHeight(testLanguage, fontSize) }}
        >
          {getPlainText(phrase, testLanguage)}
        </AppText>
        <View style={styles.divider} />
        <MeaningText meaningId={meaning.id} color="white" align="center" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: palette.brandBlueDark,
  },
  divider: {
    width: 64,
    height: 4,
    alignSelf: 'center',
    borderRadius: radius.full,
    backgroundColor: palette.laneYellow,
  },
});

import { useNavigation } from '@react-navigation/native';
import { Fragment, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeaningText } from '../../components/phrase/MeaningText';
import { PhraseText } from '../../components/phrase/PhraseText';
import { AppText } from '../../components/ui/AppText';
import { PressableCard } from '../../components/ui/Card';
import { Header } from '../../components/ui/Header';
import { IconTile } from '../../components/ui/IconTile';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { getMeanings } from '../../data/content';
import { readPassedSpeechPhraseIds } from '../../db/speakAttempts';
import { SPEECH_TOPICS, type Meaning } from '../../domain/content';
import { useProfile } from '../../hooks/useProfile';
import { useHistoryQuery } from '../../hooks/useProgress';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

export function SpeechPhrasesScreen() {
  const t = useTranslator();
  const { testLevel, testLanguage } = useProfile();
  const passedPhraseIds = useHistoryQuery(
    useCallback((database) => readPassedSpeechPhraseIds(database, testLanguage), [testLanguage]),
  );
  const meanings = getMeanings(testLevel, 'learner_says');
  const isPassed = (meaning: Meaning) => passedPhraseIds.includes(meaning.phrases[0].id);
  const passedCount = meanings.filter(isPassed).length;

  return (
    <Screen header={<Header title={t('learn.phrasesYouSay')} />} contentStyle={styles.content}>
      <AppText color="secondary">{t('speech.intro')}</AppText>
      <ProgressBar ratio={passedCount / meanings.length} accent="success" />
      <AppText variant="small" weight="semibold">
        {t('speech.passedCount', { value: passedCount, total: meanings.length })}
      </AppText>
      {SPEECH_TOPICS.map((topic) => (
        <Fragment key={topic}>
          <SectionHeading title={t(`speech.topics.${topic}`)} />
          {meanings
            .filter((meaning) => meaning.topic === topic)
            .map((meaning) => (
              <SpeechPhraseRow key={meaning.id} meaning={meaning} isPassed={isPassed(meaning)} />
            ))}
        </Fragment>
      ))}
    </Screen>
  );
}

function SpeechPhraseRow({ meaning, isPassed }: { meaning: Meaning; isPassed: boolean }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const { testLanguage } = useProfile();
  const [phrase] = meaning.phrases;
  return (
    <PressableCard
      onPress={() => navigation.navigate('Speak', { phraseId: phrase.id })}
      testID={phrase.id}
      style={styles.row}
    >
      <View style={styles.texts}>
        <PhraseText phrase={phrase} language={testLanguage} weight="semibold" />
        <MeaningText meaningId={meaning.id} variant="small" color="secondary" />
      </View>
      {isPassed ? (
        <View role="img" aria-label={t('speech.passedMark')}>
          <IconTile icon="check" accent="success" />
        </View>
      ) : (
        <IconTile icon="mic" />
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
});

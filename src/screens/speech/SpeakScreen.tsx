import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MeaningNote } from '../../components/phrase/MeaningText';
import { AppText } from '../../components/ui/AppText';
import { Header } from '../../components/ui/Header';
import { PositionCounter } from '../../components/ui/PositionCounter';
import { Screen } from '../../components/ui/Screen';
import { getMeanings, getWording } from '../../data/content';
import { useProfile } from '../../hooks/useProfile';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { SpeechFooter } from './SpeechFooter';
import { SpeechNotice } from './SpeechNotice';
import { SpeechPrompt } from './SpeechPrompt';
import { SpeechScoreCard } from './SpeechScoreCard';
import { useSpeechCheck } from './useSpeechCheck';

type Props = { phraseId: string };

export function SpeakScreen({ route }: StaticScreenProps<Props>) {
  const { phraseId } = route.params;
  const { testLanguage } = useProfile();
  return <SpeechCheck key={`${phraseId}-${testLanguage}`} phraseId={phraseId} />;
}

function SpeechCheck({ phraseId }: Props) {
  const t = useTranslator();
  const navigation = useNavigation();
  const { testLevel, testLanguage } = useProfile();
  const isCompact = useIsCompact();
  const scrollView = useRef<ScrollView>(null);
  const { meaning, phrase } = getWording(phraseId);
  const { state, toggleListening } = useSpeechCheck(phrase, testLanguage);
  const { status } = state;
  const hasFeedback = status !== 'ready' && status !== 'listening';

  const meanings = getMeanings(testLevel, 'learner_says');
  const index = meanings.indexOf(meaning);
  const nextPhraseId = meanings[index + 1]?.phrases[0].id;

  function openNextPhrase() {
    if (nextPhraseId === undefined) navigation.goBack();
    else navigation.dispatch(CommonActions.setParams({ phraseId: nextPhraseId }));
  }

  function renderFeedback() {
    if (state.status === 'scored') return <SpeechScoreCard {...state} language={testLanguage} />;
    if (state.status !== 'ready' && state.status !== 'listening') {
      return <SpeechNotice status={state.status} />;
    }
    return (
      <>
        <MeaningNote meaningId={meaning.id} />
        <AppText variant="small" color="secondary" align="center" style={styles.privacy}>
          {t('speech.privacy')}
        </AppText>
      </>
    );
  }

  const header = (
    <Header title={t('learn.phrasesYouSay')}>
      <PositionCounter
        position={index + 1}
        total={meanings.length}
        accessibilityLabel={t('common.countOfTotal', { value: index + 1, total: meanings.length })}
      />
    </Header>
  );
  const footer = (
    <SpeechFooter
      state={state}
      isLastPhrase={nextPhraseId === undefined}
      onMicrophonePress={toggleListening}
      onNextPress={openNextPhrase}
    />
  );

  return (
    <Screen header={header} footer={footer} hasOwnScroll isOverflowing={isCompact}>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={styles.content}
        // On a short phone the feedback is below the fold, and the phrase is needed again after it.
        onContentSizeChange={() =>
          hasFeedback ? scrollView.current?.scrollToEnd() : scrollView.current?.scrollTo({ y: 0 })
        }
      >
        <SpeechPrompt
          meaning={meaning}
          phrase={phrase}
          isPlaybackDisabled={status === 'listening'}
        />
        {renderFeedback()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  privacy: { marginTop: 'auto' },
});

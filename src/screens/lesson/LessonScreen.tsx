import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SessionHeader } from '../../components/session/SessionHeader';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Screen } from '../../components/ui/Screen';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLessonPlan } from '../../hooks/useLessonPlan';
import { useTranslator } from '../../i18n/TranslatorContext';
import { AllMasteredView } from './AllMasteredView';
import { LessonCard } from './LessonCard';

export function LessonScreen() {
  const t = useTranslator();
  const navigation = useNavigation();
  // The cards stay fixed if the French pack arrives during the lesson.
  const [{ cards, quizPhraseIds }] = useState(useLessonPlan());
  const [cardIndex, setCardIndex] = useState(0);
  const card = cards[cardIndex];
  useKeepAwake(cards.length > 0);

  if (!card) return <AllMasteredView />;

  function startQuiz() {
    const request = { itemCount: quizPhraseIds.length, phraseIds: quizPhraseIds };
    navigation.dispatch(StackActions.replace('Quiz', request));
  }

  const isLastCard = cardIndex === cards.length - 1;
  const header = (
    <SessionHeader
      itemIndex={cardIndex}
      itemCount={cards.length}
      positionLabel={t('learn.lesson.position', { value: cardIndex + 1, total: cards.length })}
    />
  );
  const buttons = (
    <ButtonRow>
      {cardIndex > 0 && (
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={() => setCardIndex(cardIndex - 1)}
          testID="previous-card"
          style={styles.back}
        />
      )}
      <Button
        label={t(isLastCard ? 'practise.startQuiz' : 'common.next')}
        onPress={isLastCard ? startQuiz : () => setCardIndex(cardIndex + 1)}
        testID="next-card"
        style={styles.next}
      />
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={buttons} scrollKey={cardIndex}>
      <LessonCard {...card} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { minWidth: '30%', maxWidth: '45%' },
  next: { flex: 1 },
});

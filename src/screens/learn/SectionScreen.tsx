import { useFocusEffect, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { getMeanings } from '../../data/content';
import type { SectionId } from '../../domain/content';
import { isMastered, summarizeMastery } from '../../domain/mastery';
import { filterWordings, type PhraseFilter } from '../../domain/phraseFilter';
import { QUICK_QUIZ_LENGTH } from '../../domain/quiz';
import { useProfile } from '../../hooks/useProfile';
import { useProgressMap } from '../../hooks/useProgress';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { SectionListHeader } from './SectionListHeader';
import { WORDING_LIST_PROPS } from './wordingListProps';
import { WordingRow } from './WordingRow';

export function SectionScreen({ route }: StaticScreenProps<{ sectionId: SectionId }>) {
  const { sectionId } = route.params;
  const t = useTranslator();
  const navigation = useNavigation();
  const { testLevel } = useProfile();
  const progressMap = useProgressMap();
  const [filter, setFilter] = useState<PhraseFilter>('all');
  const meanings = useMemo(() => getMeanings(testLevel, sectionId), [testLevel, sectionId]);
  const wordings = useMemo(
    () => filterWordings(meanings, filter, progressMap),
    [meanings, filter, progressMap],
  );

  // A change from G to G2 in Settings empties an open Highway section.
  useFocusEffect(
    useCallback(() => {
      if (meanings.length === 0) navigation.goBack();
    }, [meanings, navigation]),
  );

  function startQuiz() {
    const phraseIds = wordings.map(({ phrase }) => phrase.id);
    navigation.navigate('Quiz', { itemCount: QUICK_QUIZ_LENGTH, phraseIds });
  }

  const mainButton =
    wordings.length > 0 ? (
      <Button
        icon="headphones"
        label={t('learn.quizShown')}
        onPress={startQuiz}
        testID="quiz-shown"
      />
    ) : (
      <Button label={t('learn.showAll')} onPress={() => setFilter('all')} testID="show-all" />
    );

  const emptyState =
    filter === 'starred' ? (
      <EmptyState
        picture="no_starred"
        title={t('learn.noStarred.title')}
        message={t('learn.noStarred.message')}
      />
    ) : (
      <EmptyState picture="all_mastered" title={t('learn.sectionMastered')} />
    );

  return (
    <Screen
      header={<Header title={t(`common.sections.${sectionId}`)} />}
      footer={mainButton}
      hasOwnScroll
      isOverflowing={wordings.length > 0}
    >
      <FlatList
        {...WORDING_LIST_PROPS}
        data={wordings}
        renderItem={({ item: { meaning, phrase }, index }) => (
          <WordingRow
            meaning={meaning}
            phrase={phrase}
            isFirstOfMeaning={wordings[index - 1]?.meaning !== meaning}
            isLastOfMeaning={wordings[index + 1]?.meaning !== meaning}
            isMastered={isMastered(progressMap.get(phrase.id))}
          />
        )}
        ListHeaderComponent={
          <SectionListHeader
            mastery={summarizeMastery(meanings, progressMap)}
            filter={filter}
            onFilterChange={setFilter}
          />
        }
        ListEmptyComponent={filter === 'all' ? null : emptyState}
        contentContainerStyle={styles.content}
        testID="section-phrases"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xs },
});

import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ScoreCard } from '../../components/session/ScoreCard';
import { SectionBreakdown } from '../../components/session/SectionBreakdown';
import { AppText } from '../../components/ui/AppText';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { findWording } from '../../data/content';
import { readAttemptItems } from '../../db/attempts';
import type { Attempt } from '../../domain/attempt';
import { useHistoryQuery } from '../../hooks/useProgress';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { ReviewRow } from './ReviewRow';
import { useAttemptCaption } from './useAttemptCaption';

type Props = StaticScreenProps<{ attempt: Attempt }>;

export function AttemptReviewScreen({ route }: Props) {
  const t = useTranslator();
  const navigation = useNavigation();
  const { attempt } = route.params;
  const caption = useAttemptCaption(attempt);
  const [filter, setFilter] = useState<'all' | 'missed'>('all');
  const storedItems = useHistoryQuery(
    useCallback((database) => readAttemptItems(database, attempt.id), [attempt.id]),
  );
  const items = storedItems.filter((item) => findWording(item.phraseId));
  const missedItems = items.filter((item) => !item.isCorrect);

  // A reset in Settings deletes the attempt while this screen stays mounted in its tab.
  const isDeleted = storedItems.length === 0;
  useEffect(() => {
    if (isDeleted) navigation.dispatch(StackActions.popToTop());
  }, [isDeleted, navigation]);

  const listHeader = (
    <View style={styles.listHeader}>
      <AppText variant="small" color="secondary">
        {caption}
      </AppText>
      <ScoreCard attempt={attempt} />
      {attempt.mode !== 'signals' && items.length > 0 && <SectionBreakdown items={items} />}
      <SectionHeading title={t('progress.review.title')} />
      {missedItems.length > 0 && (
        <SegmentedControl
          label={t('progress.review.title')}
          options={[
            { value: 'all', label: t('progress.review.all', { value: items.length }) },
            { value: 'missed', label: t('progress.review.missed', { value: missedItems.length }) },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
    </View>
  );

  return (
    <Screen hasOwnScroll header={<Header title={t(`common.modes.${attempt.mode}`)} />}>
      <FlatList
        data={filter === 'all' ? items : missedItems}
        keyExtractor={(item) => String(item.itemIndex)}
        renderItem={({ item }) => <ReviewRow item={item} language={attempt.language} />}
        ListHeaderComponent={listHeader}
        contentContainerStyle={styles.list}
        testID="review-list"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  listHeader: { gap: spacing.md, marginBottom: spacing.xs },
});

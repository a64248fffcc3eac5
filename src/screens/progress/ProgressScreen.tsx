import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { AttemptRow } from './AttemptRow';
import { MasteryCard } from './MasteryCard';
import { StreakCard } from './StreakCard';
import { useAttemptPages } from './useAttemptPages';

export function ProgressScreen() {
  const t = useTranslator();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<'full' | 'all'>('full');
  const { attempts, loadNextPage } = useAttemptPages(filter === 'full' ? 'full' : undefined);

  const listHeader = (
    <View style={styles.listHeader}>
      <StreakCard />
      <MasteryCard />
      <SectionHeading title={t('progress.attempts.title')} />
      <SegmentedControl
        label={t('progress.attempts.title')}
        options={[
          { value: 'full', label: t('progress.attempts.fullTests') },
          { value: 'all', label: t('progress.attempts.all') },
        ]}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );

  const emptyState = (
    <EmptyState
      picture="no_attempts"
      title={t('progress.attempts.emptyTitle')}
      message={t('progress.attempts.emptyMessage')}
    >
      <Button
        label={t('progress.attempts.start')}
        onPress={() => navigation.navigate('Briefing')}
        testID="progress-full-test"
      />
    </EmptyState>
  );

  return (
    <Screen hasOwnScroll header={<Header exit="none" title={t('common.tabs.progress')} />}>
      <FlatList
        data={attempts}
        renderItem={({ item }) => <AttemptRow attempt={item} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        // The attempts start below the first screenful.
        initialNumToRender={1}
        maxToRenderPerBatch={4}
        onEndReached={loadNextPage}
        contentContainerStyle={styles.list}
        testID="attempt-list"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  listHeader: { gap: spacing.md, marginBottom: spacing.xs },
});

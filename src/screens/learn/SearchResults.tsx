import { memo, useMemo } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import type { Wording } from '../../domain/content';
import { searchWordings, type SearchIndex } from '../../domain/search';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { SearchResultRow } from './SearchResultRow';
import { WORDING_LIST_PROPS } from './wordingListProps';

type Props = { index: SearchIndex; query: string; onClear: () => void };

function renderResult({ item }: ListRenderItemInfo<Wording>) {
  return <SearchResultRow meaning={item.meaning} phrase={item.phrase} />;
}

export const SearchResults = memo(function SearchResults({ index, query, onClear }: Props) {
  const t = useTranslator();
  const results = useMemo(() => searchWordings(index, query), [index, query]);

  return (
    <FlatList
      // A new list starts at the top with one small batch; a reused one renders its whole window.
      key={query}
      {...WORDING_LIST_PROPS}
      data={results}
      renderItem={renderResult}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID="search-results"
      ListHeaderComponent={
        results.length > 0 ? (
          <AppText variant="small" color="secondary" aria-live="polite" style={styles.count}>
            {t('common.phraseCount', { count: results.length })}
          </AppText>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          picture="no_results"
          title={t('learn.search.emptyTitle')}
          message={t('learn.search.emptyMessage')}
        >
          <Button variant="tinted" isPill label={t('learn.search.clear')} onPress={onClear} />
        </EmptyState>
      }
    />
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  count: { paddingVertical: spacing.xs },
});

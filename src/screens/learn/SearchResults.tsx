import { memo, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import type { Wording } from '../../domain/content';
import { searchWordings, type SearchIndex } from '../../domain/search';
import { spacing } from '../../theme/tokens';
import { SearchResultRow } from './SearchResultRow';
import { WORDING_LIST_PROPS } from './wordingListProps';

type Props = { index: SearchIndex; query: string; onClear: () => void };

function renderResult({ item }: ListRenderItemInfo<Wording>) {
  return <SearchResultRow meaning={item.meaning} phrase={item.phrase} />;
}

export const SearchResults = memo(function SearchResults({ index, query, onClear }: Props) {
  const { t } = useTranslation();
  const list = useRef<FlatList<Wording>>(null);
  const results = useMemo(() => searchWordings(index, query), [index, query]);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  return (
    <FlatList
      {...WORDING_LIST_PROPS}
      ref={list}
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

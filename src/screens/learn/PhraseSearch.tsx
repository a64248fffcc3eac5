import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useRuntime';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { useSearchIndex } from './useSearchIndex';

/** The search field, above its results or, while it is empty, above `children`. */
export function PhraseSearch({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const getSearchIndex = useSearchIndex();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const hasQuery = query !== '';
  const isSearching = deferredQuery !== '';
  const clearQuery = useCallback(() => setQuery(''), []);

  useFocusEffect(
    useCallback(
      () => (hasQuery ? device.interceptBackPress(clearQuery) : undefined),
      [device, hasQuery, clearQuery],
    ),
  );

  return (
    <>
      <SearchField
        query={query}
        onChange={setQuery}
        onClear={clearQuery}
        // Building the index on focus keeps it out of the first keystroke.
        onFocus={getSearchIndex}
      />
      {isSearching && (
        <SearchResults index={getSearchIndex()} query={deferredQuery} onClear={clearQuery} />
      )}
      <View style={isSearching ? styles.hidden : styles.fill}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});

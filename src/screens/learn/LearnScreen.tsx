import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useServices } from '../../hooks/useRuntime';
import { LearnOverview } from './LearnOverview';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { useSearchIndex } from './useSearchIndex';

export function LearnScreen() {
  const { t } = useTranslation();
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
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen header={<Header exit="none" title={t('common.tabs.learn')} />} hasOwnScroll>
        {/* Building the index on focus keeps it out of the first keystroke. */}
        <SearchField query={query} onChange={setQuery} onFocus={getSearchIndex} />
        {isSearching && (
          <SearchResults index={getSearchIndex()} query={deferredQuery} onClear={clearQuery} />
        )}
        <View style={isSearching ? styles.hidden : styles.fill}>
          <LearnOverview />
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});

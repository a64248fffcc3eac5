import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../i18n/TranslatorContext';
import { LearnOverview } from './LearnOverview';
import { PhraseSearch } from './PhraseSearch';

export function LearnScreen() {
  const t = useTranslator();
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen header={<Header exit="none" title={t('common.tabs.learn')} />} hasOwnScroll>
        <PhraseSearch>
          <LearnOverview />
        </PhraseSearch>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

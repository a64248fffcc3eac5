import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';

import { MeaningText } from '../../components/phrase/MeaningText';
import { PhraseText } from '../../components/phrase/PhraseText';
import { PlayButton } from '../../components/phrase/PlayButton';
import { AppText } from '../../components/ui/AppText';
import { Touchable } from '../../components/ui/Touchable';
import { getPlainText, type Wording } from '../../domain/content';
import { useProfile } from '../../hooks/useProfile';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { getCollectionTitleKey } from './collectionTitle';

export const SearchResultRow = memo(function SearchResultRow({ meaning, phrase }: Wording) {
  const styles = useStyles();
  const t = useTranslator();
  const navigation = useNavigation();
  const { testLanguage } = useProfile();

  function openPhrase() {
    Keyboard.dismiss();
    const params = { phraseId: phrase.id };
    if (meaning.kind === 'learnerSays') navigation.navigate('Speak', params);
    else navigation.navigate('Phrase', params);
  }

  return (
    <View style={styles.row}>
      <Touchable onPress={openPhrase} testID={`result-${phrase.id}`} style={styles.texts}>
        <AppText variant="caption" color="secondary">
          {t(getCollectionTitleKey(meaning.collectionId))}
        </AppText>
        <PhraseText phrase={phrase} language={testLanguage} weight="semibold" />
        <MeaningText meaningId={meaning.id} variant="small" color="primary" />
      </Touchable>
      <PlayButton phraseId={phrase.id} text={getPlainText(phrase, testLanguage)} />
    </View>
  );
});

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
}));

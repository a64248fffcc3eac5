import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PhraseText } from '../../components/phrase/PhraseText';
import { PlayButton } from '../../components/phrase/PlayButton';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Touchable } from '../../components/ui/Touchable';
import { getPlainText, type Phrase } from '../../domain/content';
import { useProfile } from '../../hooks/useProfile';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';

/** Renders nothing when `phrases` is empty. */
export function OtherWordings({ phrases }: { phrases: Phrase[] }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const { testLanguage } = useProfile();
  if (phrases.length === 0) return null;
  return (
    <View style={styles.list}>
      <AppText variant="small" color="secondary" role="heading">
        {t('learn.otherWordings')}
      </AppText>
      {phrases.map((phrase) => (
        <Card key={phrase.id} style={styles.card}>
          <Touchable
            onPress={() => navigation.navigate('Phrase', { phraseId: phrase.id })}
            testID={`wording-${phrase.id}`}
            style={styles.text}
          >
            <PhraseText phrase={phrase} language={testLanguage} />
          </Touchable>
          <PlayButton phraseId={phrase.id} text={getPlainText(phrase, testLanguage)} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingTop: spacing.xs },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingStart: spacing.lg,
  },
  text: { flex: 1, justifyContent: 'center' },
});

import { StyleSheet } from 'react-native';

import type { TestLanguage } from '../../domain/languages';
import type { Question } from '../../domain/questions';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { SpotPicture } from '../illustrations/SpotPicture';
import { PhraseText } from '../phrase/PhraseText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

type Props = { question: Question; language: TestLanguage };

/** The text of an instruction whose clip is missing or corrupt. */
export function UnplayableCard({ question, language }: Props) {
  const t = useTranslator();
  return (
    <Card style={styles.card}>
      <SpotPicture name="sound_off" />
      <AppText variant="small" color="secondary" align="center">
        {t('session.notScored')}
      </AppText>
      <PhraseText phrase={question.phrase} language={language} variant="heading" align="center" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, alignItems: 'center', justifyContent: 'center' },
});

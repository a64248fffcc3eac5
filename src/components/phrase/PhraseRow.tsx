import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPlainText, type Wording } from '../../domain/content';
import type { TestLanguage } from '../../domain/languages';
import { useIsCompact, useIsLargeText } from '../../hooks/useScreenSize';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { MeaningPicture } from './MeaningPicture';
import { MeaningText } from './MeaningText';
import { PhraseText } from './PhraseText';
import { PlayButton } from './PlayButton';

type Props = Wording & {
  language: TestLanguage;
  /** Shown under the row, inside its card. */
  children?: ReactNode;
};

/** A bilingual row: the picture if there is one, the phrase over its meaning, and play. */
export function PhraseRow({ meaning, phrase, language, children }: Props) {
  const isLargeText = useIsLargeText();
  const pictureWidth = useIsCompact() ? 52 : 72;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!isLargeText && meaning.illustrationId !== null && (
          <MeaningPicture meaning={meaning} width={pictureWidth} />
        )}
        <View style={styles.texts}>
          <PhraseText phrase={phrase} language={language} weight="semibold" />
          <MeaningText meaningId={meaning.id} variant="small" color="secondary" />
        </View>
        <PlayButton
          phraseId={phrase.id}
          language={language}
          text={getPlainText(phrase, language)}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});

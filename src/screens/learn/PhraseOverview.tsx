import { StyleSheet, View } from 'react-native';

import { MeaningPicture } from '../../components/phrase/MeaningPicture';
import { MeaningText } from '../../components/phrase/MeaningText';
import { PhraseText } from '../../components/phrase/PhraseText';
import { getPlainText, type Wording } from '../../domain/content';
import type { TestLanguage } from '../../domain/languages';
import { useProfile } from '../../hooks/useProfile';
import { useIsCompact } from '../../hooks/useScreenSize';
import { radius, spacing } from '../../theme/tokens';

type Props = Wording & {
  /** When this is not the test language, the test-language text is shown under it. */
  language: TestLanguage;
};

const COMPACT_PICTURE_WIDTH = 184;
const MAX_TITLE_LENGTH = 60;

/** The picture if there is one, the phrase in large type, and its meaning. */
export function PhraseOverview({ meaning, phrase, language }: Props) {
  const { testLanguage } = useProfile();
  const isCompact = useIsCompact();
  const isTitleSize = !isCompact && getPlainText(phrase, language).length <= MAX_TITLE_LENGTH;
  return (
    <>
      {meaning.illustrationId !== null && (
        <View style={styles.picture}>
          <MeaningPicture
            meaning={meaning}
            width={isCompact ? COMPACT_PICTURE_WIDTH : undefined}
            borderRadius={radius.lg}
          />
        </View>
      )}
      <View style={styles.texts}>
        <PhraseText
          phrase={phrase}
          language={language}
          variant={isTitleSize ? 'title' : 'heading'}
        />
        {language !== testLanguage && (
          <PhraseText phrase={phrase} language={testLanguage} color="secondary" />
        )}
        <MeaningText
          meaningId={meaning.id}
          variant={isCompact ? 'body' : 'heading'}
          weight="semibold"
          color="primary"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center' },
  texts: { gap: spacing.sm },
});

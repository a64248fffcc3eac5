import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { PhraseText } from '../../components/phrase/PhraseText';
import { PlayButton } from '../../components/phrase/PlayButton';
import { Touchable } from '../../components/ui/Touchable';
import { getPlainText, type Wording } from '../../domain/content';
import { useProfile } from '../../hooks/useProfile';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { MasteredBadge } from './MasteredBadge';
import { MeaningHeading } from './MeaningHeading';
import { PlaybackToggles, type PlaybackOptions } from './PlaybackToggles';
import { StarButton } from './StarButton';

type Props = Wording & { isFirstOfMeaning: boolean; isLastOfMeaning: boolean; isMastered: boolean };

/** One list cell. The adjacent cells of a meaning draw one card, under the meaning's heading. */
export const WordingRow = memo(function WordingRow(props: Props) {
  const { meaning, phrase, isFirstOfMeaning, isLastOfMeaning, isMastered } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const { testLanguage, defaultVoice, defaultSpeed } = useProfile();
  const [overrides, setOverrides] = useState<Partial<PlaybackOptions>>({});
  const options = { voice: defaultVoice, speed: defaultSpeed, ...overrides };

  return (
    <View
      testID={`row-${phrase.id}`}
      style={[styles.cell, isFirstOfMeaning && styles.first, isLastOfMeaning && styles.last]}
    >
      {isFirstOfMeaning && <MeaningHeading meaning={meaning} />}
      <View style={styles.phrase}>
        <Touchable
          onPress={() => navigation.navigate('Phrase', { phraseId: phrase.id })}
          testID={`phrase-${phrase.id}`}
          style={styles.text}
        >
          <PhraseText phrase={phrase} language={testLanguage} weight="semibold" />
          {isMastered && <MasteredBadge />}
        </Touchable>
        <PlayButton phraseId={phrase.id} text={getPlainText(phrase, testLanguage)} {...options} />
      </View>
      <View style={styles.controls}>
        <View style={styles.options}>
          <PlaybackToggles {...options} onChange={setOverrides} />
        </View>
        <StarButton phraseId={phrase.id} size={20} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((theme) => ({
  cell: {
    marginHorizontal: spacing.lg,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: radius.md, borderTopEndRadius: radius.md },
  last: {
    marginBottom: spacing.lg,
    borderBottomStartRadius: radius.md,
    borderBottomEndRadius: radius.md,
  },
  phrase: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingStart: spacing.xs,
    paddingEnd: spacing.md,
  },
  options: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
}));

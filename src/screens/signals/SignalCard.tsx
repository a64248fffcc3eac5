import { useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { MeaningPicture } from '../../components/phrase/MeaningPicture';
import { MeaningText } from '../../components/phrase/MeaningText';
import { PhraseText } from '../../components/phrase/PhraseText';
import { PlayButton } from '../../components/phrase/PlayButton';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { getTranslation } from '../../data/translations';
import { getPlainText, type Meaning } from '../../domain/content';
import { useProfile } from '../../hooks/useProfile';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { durationMs, minimumHeight, radius, spacing } from '../../theme/tokens';

type Props = { meaning: Meaning };

/** Only the visible face is mounted, so the card grows to fit the text on its back. */
export function SignalCard({ meaning }: Props) {
  const styles = useStyles();
  const t = useTranslator();
  const { testLanguage, meaningLanguage } = useProfile();
  const [isFlipped, setIsFlipped] = useState(false);
  const rotationDegrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 800 }, { rotateY: `${rotationDegrees.get()}deg` }],
  }));
  const [phrase] = meaning.phrases;
  // A signal's note describes the movement of the hand.
  const { note } = getTranslation(meaning.id, meaningLanguage);

  function flipCard() {
    setIsFlipped(!isFlipped);
    rotationDegrees.set(
      withSequence(
        withTiming(isFlipped ? 90 : -90, { duration: 0 }),
        withTiming(0, { duration: durationMs.normal }),
      ),
    );
  }

  return (
    <Animated.View style={[styles.card, isFlipped && styles.flippedCard, rotationStyle]}>
      <Touchable
        aria-label={isFlipped ? undefined : (note ?? undefined)}
        aria-expanded={isFlipped}
        accessibilityHint={t('signals.flipHint')}
        onPress={flipCard}
        testID={meaning.id}
        style={isFlipped ? styles.back : styles.front}
      >
        {isFlipped ? (
          <>
            <PhraseText phrase={phrase} language={testLanguage} weight="bold" align="center" />
            <MeaningText meaningId={meaning.id} variant="small" color="primary" align="center" />
            <AppText variant="caption" color="secondary" align="center" language={meaningLanguage}>
              {note}
            </AppText>
          </>
        ) : (
          <MeaningPicture meaning={meaning} borderRadius={0} />
        )}
        <View style={styles.flipIcon}>
          <Icon icon="refresh-cw" size={14} color="secondary" />
        </View>
      </Touchable>
      {isFlipped && (
        <View style={styles.play}>
          <PlayButton phraseId={phrase.id} text={getPlainText(phrase, testLanguage)} />
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    flexGrow: 1,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: theme.border,
    overflow: 'hidden',
    backgroundColor: theme.primary.tint,
  },
  flippedCard: { borderColor: theme.primary.fill, backgroundColor: theme.card },
  front: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.xxl },
  back: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xs,
    paddingBottom: minimumHeight.touchTarget + spacing.md,
  },
  flipIcon: { position: 'absolute', end: spacing.sm, top: spacing.sm },
  play: { position: 'absolute', alignSelf: 'center', bottom: spacing.sm },
}));

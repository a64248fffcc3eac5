import { StyleSheet, View } from 'react-native';

import { useIsCompact, useIsLargeText } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { MeaningPicture } from '../phrase/MeaningPicture';
import { MeaningText } from '../phrase/MeaningText';
import { PressableCard } from '../ui/Card';
import { RiseIn } from '../ui/RiseIn';
import { getChoiceState, type ChoicesProps } from './choiceState';
import { VerdictBadge } from './VerdictBadge';

const LIST_PICTURE_WIDTH = 96;

type Props = ChoicesProps & { hasCaptions: boolean };

export function PictureChoices(props: Props) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  // A large caption does not fit in half of the width.
  const isList = useIsLargeText() && props.hasCaptions;
  const t = useTranslator();
  return (
    <RiseIn style={styles.grid}>
      {props.question.choices.map((choice, index) => {
        const state = getChoiceState(choice, props);
        return (
          <PressableCard
            key={choice.id}
            aria-label={
              props.hasCaptions ? undefined : t('session.pictureChoice', { value: index + 1 })
            }
            disabled={props.isRevealed}
            onPress={() => props.onSelect(choice.id)}
            testID={`choice-${choice.id}`}
            style={[
              styles.choice,
              isList && styles.listChoice,
              state === 'unchosen' && styles.unchosen,
            ]}
          >
            <MeaningPicture
              meaning={choice}
              width={isList ? LIST_PICTURE_WIDTH : undefined}
              borderRadius={0}
            />
            {props.hasCaptions && (
              <View style={[styles.caption, isList && styles.listCaption]}>
                <MeaningText
                  meaningId={choice.id}
                  variant={isCompact ? 'caption' : 'small'}
                  align={isList ? 'start' : 'center'}
                />
              </View>
            )}
            {(state === 'correct' || state === 'incorrect') && (
              <View style={[StyleSheet.absoluteFill, styles.verdict, styles[state]]}>
                <VerdictBadge isCorrect={state === 'correct'} />
              </View>
            )}
          </PressableCard>
        );
      })}
    </RiseIn>
  );
}

const useStyles = createThemedStyles((theme) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm + 2,
  },
  choice: { width: '48.5%', padding: 0, overflow: 'hidden' },
  listChoice: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  listCaption: { flex: 1 },
  unchosen: { opacity: 0.4 },
  caption: {
    flexGrow: 1,
    minHeight: 48,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  verdict: { padding: spacing.xs, borderWidth: 4, borderRadius: radius.md - 1 },
  correct: { borderColor: theme.success.fill },
  incorrect: { borderColor: theme.error.fill },
}));

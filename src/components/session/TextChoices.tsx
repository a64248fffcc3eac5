import { View } from 'react-native';

import { useProfile } from '../../hooks/useProfile';
import { useIsCompact } from '../../hooks/useScreenSize';
import { createThemedStyles } from '../../theme/ThemeContext';
import { minimumHeight, radius, spacing } from '../../theme/tokens';
import { MeaningText } from '../phrase/MeaningText';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { DirectionView } from '../ui/DirectionView';
import { RiseIn } from '../ui/RiseIn';
import { getChoiceState, type ChoicesProps } from './choiceState';
import { BADGE_SIZE, VerdictBadge } from './VerdictBadge';

export function TextChoices(props: ChoicesProps) {
  const styles = useStyles();
  const { meaningLanguage } = useProfile();
  const isCompact = useIsCompact();
  const gap = isCompact ? spacing.xs : spacing.sm;
  return (
    <RiseIn>
      <DirectionView language={meaningLanguage} style={{ gap }}>
        {props.question.choices.map((choice, index) => {
          const state = getChoiceState(choice, props);
          return (
            <PressableCard
              key={choice.id}
              disabled={props.isRevealed}
              onPress={() => props.onSelect(choice.id)}
              testID={`choice-${choice.id}`}
              style={[styles.choice, styles[state]]}
            >
              {state === 'correct' || state === 'incorrect' ? (
                <VerdictBadge isCorrect={state === 'correct'} />
              ) : (
                <View style={styles.number}>
                  <AppText
                    language="en"
                    variant="caption"
                    weight="bold"
                    maxFontSizeMultiplier={1.3}
                  >
                    {index + 1}
                  </AppText>
                </View>
              )}
              <MeaningText
                meaningId={choice.id}
                variant={isCompact ? 'small' : 'body'}
                color={state === 'unchosen' ? 'secondary' : 'default'}
                style={styles.text}
              />
            </PressableCard>
          );
        })}
      </DirectionView>
    </RiseIn>
  );
}

const useStyles = createThemedStyles((theme) => ({
  choice: {
    minHeight: minimumHeight.optionRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs + 2,
    paddingHorizontal: spacing.md + 2,
  },
  open: {},
  unchosen: {},
  correct: { borderColor: theme.success.fill, backgroundColor: theme.success.tint },
  incorrect: { borderColor: theme.error.fill, backgroundColor: theme.error.tint },
  number: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  text: { flex: 1 },
}));

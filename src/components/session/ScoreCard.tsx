import { StyleSheet, View } from 'react-native';

import type { Attempt } from '../../domain/attempt';
import { getPassThreshold, isPassingScore } from '../../domain/fullTest';
import { useIsCompact, useIsLargeText } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ProgressRing } from '../ui/ProgressRing';

// A longer word at title size does not fit beside the ring.
const SHORT_HEADLINE_LENGTH = 11;

/** Returns the key, under `session.result`, of the headline for `attempt`. */
export function getVerdict({ isPassed, correctCount, totalCount }: Attempt) {
  if (isPassed !== null) return isPassed ? 'passed' : 'notPassed';
  if (correctCount === totalCount) return 'perfect';
  return correctCount > 0 && isPassingScore(correctCount, totalCount) ? 'good' : 'notPassed';
}

export function ScoreCard({ attempt }: { attempt: Attempt }) {
  const t = useTranslator();
  const theme = useTheme();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const { correctCount, totalCount } = attempt;
  const verdict = getVerdict(attempt);
  const accent = verdict === 'notPassed' ? 'warning' : 'success';
  const headline = t(`session.result.${verdict}`);
  const hasLargeHeadline =
    accent === 'success' && !isCompact && headline.length <= SHORT_HEADLINE_LENGTH;
  const details =
    attempt.mode === 'full'
      ? [
          t('session.result.needed', { value: getPassThreshold(totalCount) }),
          t('session.result.repeatsUsed', { value: attempt.repeatsUsed }),
          ...(attempt.isPicturesOnly ? [t('session.result.picturesOnly')] : []),
        ]
      : [t('session.result.correctCount', { value: correctCount, total: totalCount })];

  return (
    <View
      style={[styles.card, isLargeText && styles.stacked, { backgroundColor: theme[accent].tint }]}
    >
      <ProgressRing
        ratio={correctCount / totalCount}
        size={isCompact ? 88 : 104}
        strokeWidth={9}
        color={theme[accent].fill}
        trackColor={theme.background}
      >
        <AppText variant="title" language="en" maxFontSizeMultiplier={1.2}>
          {correctCount}
        </AppText>
        <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={1.2}>
          {t('session.result.ofTotal', { total: totalCount })}
        </AppText>
      </ProgressRing>
      <View style={styles.texts}>
        <AppText
          variant={hasLargeHeadline ? 'title' : 'heading'}
          weight="extrabold"
          color={accent}
          role="heading"
        >
          {headline}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="small" color="secondary">
            {detail}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.lg,
  },
  stacked: { flexDirection: 'column' },
  texts: { maxWidth: '100%', flexShrink: 1, gap: 2 },
});

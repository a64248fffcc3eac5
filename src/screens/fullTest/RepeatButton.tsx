import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { getWording, REPEAT_REQUEST_PHRASE_ID } from '../../data/content';
import { getPlainText, quoteText } from '../../domain/content';
import { REPEAT_REQUEST_LIMIT } from '../../domain/fullTest';
import { useProfile } from '../../hooks/useProfile';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { minimumHeight, radius, spacing } from '../../theme/tokens';

type Props = { remainingCount: number; isDisabled: boolean; onPress: () => void };

/** Labelled with the sentence to say in the car. */
export function RepeatButton({ remainingCount, isDisabled, onPress }: Props) {
  const styles = useStyles();
  const t = useTranslator();
  const { testLanguage } = useProfile();
  const isCompact = useIsCompact();
  const sentence = getPlainText(getWording(REPEAT_REQUEST_PHRASE_ID).phrase, testLanguage);
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      testID="repeat"
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon="message-circle-question-mark" color="warning" size={24} />
      <View style={styles.texts}>
        <AppText language={testLanguage} variant="small" weight="bold" maxFontSizeMultiplier={1.4}>
          {quoteText(sentence, testLanguage)}
        </AppText>
        <AppText variant="small" color="secondary" maxFontSizeMultiplier={1.4}>
          {remainingCount > 0
            ? t('fullTest.repeatsLeft', { count: remainingCount })
            : t('fullTest.noRepeatsLeft')}
        </AppText>
      </View>
      {!isCompact && (
        <View style={styles.dots}>
          {Array.from({ length: REPEAT_REQUEST_LIMIT }, (_, index) => (
            <View key={index} style={[styles.dot, index < remainingCount && styles.remainingDot]} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    minHeight: minimumHeight.optionRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: theme.warning.fill,
  },
  disabled: { opacity: 0.5 },
  texts: { flex: 1 },
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: 9, height: 9, borderRadius: radius.full, backgroundColor: theme.track },
  remainingDot: { backgroundColor: theme.warning.fill },
}));

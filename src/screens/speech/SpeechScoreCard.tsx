import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { DirectionView } from '../../components/ui/DirectionView';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { RiseIn } from '../../components/ui/RiseIn';
import { quoteText } from '../../domain/content';
import type { TestLanguage } from '../../domain/languages';
import type { SpeechScore } from '../../domain/speechScore';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

type Props = { result: SpeechScore; transcript: string; language: TestLanguage };

/** Keeps test-language text, with its punctuation, in order inside a right-to-left sentence. */
function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

export function SpeechScoreCard({ result, transcript, language }: Props) {
  const theme = useTheme();
  const t = useTranslator();
  const { score, passed, words, mismatch } = result;
  const accent = passed ? 'success' : 'warning';
  const verdict = t(passed ? 'speech.passed' : 'common.tryAgain');
  const missedWords = words.filter((word) => !word.isHeard).map((word) => word.text);
  const missedWordsLabel =
    missedWords.length > 0 ? t('speech.missedWords', { words: missedWords.join(' ') }) : undefined;
  useAnnouncement(passed || !missedWordsLabel ? verdict : `${verdict}. ${missedWordsLabel}`);

  return (
    <RiseIn testID="speech-score" style={[styles.card, { backgroundColor: theme[accent].tint }]}>
      <View style={styles.summary}>
        <ProgressRing ratio={score} size={64} strokeWidth={6} color={theme[accent].fill}>
          <AppText variant="small" weight="bold" language="en" maxFontSizeMultiplier={1}>
            {`${Math.round(score * 100)}%`}
          </AppText>
        </ProgressRing>
        <View style={styles.texts}>
          <AppText weight="bold" color={accent}>
            {verdict}
          </AppText>
          <DirectionView
            language={language}
            accessible={missedWords.length > 0}
            role={missedWords.length > 0 ? 'group' : undefined}
            aria-label={missedWordsLabel}
            style={styles.words}
          >
            {words.map(({ text, isHeard }, index) => (
              <AppText
                key={index}
                language={language}
                weight={isHeard ? 'regular' : 'bold'}
                color={isHeard ? 'default' : 'error'}
                style={!isHeard && styles.missedWord}
              >
                {text}
              </AppText>
            ))}
          </DirectionView>
        </View>
      </View>
      {mismatch !== null && (
        <AppText variant="small" weight="semibold">
          {t(`speech.mismatch.${mismatch}`)}
        </AppText>
      )}
      <AppText variant="small" color="secondary" numberOfLines={6}>
        {t('speech.transcript', { text: isolateLeftToRight(quoteText(transcript, language)) })}
      </AppText>
    </RiseIn>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md + 2, borderRadius: radius.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, alignItems: 'flex-start' },
  words: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + 2 },
  missedWord: { textDecorationLine: 'underline' },
});

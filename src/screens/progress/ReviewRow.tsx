import { StyleSheet, View } from 'react-native';

import { MeaningText } from '../../components/phrase/MeaningText';
import { PhraseRow } from '../../components/phrase/PhraseRow';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { findMeaning, getWording } from '../../data/content';
import type { AttemptItem } from '../../domain/attempt';
import type { TestLanguage } from '../../domain/languages';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

const ANSWER_LINES = {
  correct: { icon: 'check', accent: 'success', labelKey: 'session.correct' },
  correctAnswer: { icon: 'check', accent: 'success', labelKey: 'session.correctAnswer' },
  wrongChoice: { icon: 'x', accent: 'error', labelKey: 'session.yourChoice' },
  removedChoice: { icon: 'x', accent: 'error', labelKey: 'session.incorrect' },
  timedOut: { icon: 'timer-off', accent: 'warning', labelKey: 'progress.review.timedOut' },
} as const;

type AnswerLineProps = { kind: keyof typeof ANSWER_LINES; meaningId?: string };

function AnswerLine({ kind, meaningId }: AnswerLineProps) {
  const t = useTranslator();
  const theme = useTheme();
  const { icon, accent, labelKey } = ANSWER_LINES[kind];
  return (
    <View accessible style={[styles.line, { backgroundColor: theme[accent].tint }]}>
      <Icon icon={icon} color={accent} size={18} />
      <View style={styles.texts}>
        <AppText variant="caption" weight="semibold" color={accent}>
          {t(labelKey)}
        </AppText>
        {meaningId !== undefined && <MeaningText meaningId={meaningId} variant="small" />}
      </View>
    </View>
  );
}

function MissedLine({ chosenId }: Pick<AttemptItem, 'chosenId'>) {
  if (chosenId === null) return <AnswerLine kind="timedOut" />;
  if (!findMeaning(chosenId)) return <AnswerLine kind="removedChoice" />;
  return <AnswerLine kind="wrongChoice" meaningId={chosenId} />;
}

type Props = { item: AttemptItem; language: TestLanguage };

export function ReviewRow({ item, language }: Props) {
  const wording = getWording(item.phraseId);
  return (
    <PhraseRow {...wording} language={language}>
      {item.isCorrect ? (
        <AnswerLine kind="correct" />
      ) : (
        <>
          <MissedLine chosenId={item.chosenId} />
          <AnswerLine kind="correctAnswer" meaningId={wording.meaning.id} />
        </>
      )}
    </PhraseRow>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radius.sm,
  },
  texts: { flex: 1 },
});

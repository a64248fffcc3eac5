import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EnglishAudioBanner } from '../../components/phrase/EnglishAudioBanner';
import { MeaningNote } from '../../components/phrase/MeaningText';
import { SaveErrorNotice } from '../../components/session/SaveErrorNotice';
import { SessionHeader } from '../../components/session/SessionHeader';
import { SessionPrompt } from '../../components/session/SessionPrompt';
import { TextChoices } from '../../components/session/TextChoices';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import type { Question } from '../../domain/questions';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useIsCompact, useIsLargeText } from '../../hooks/useScreenSize';
import type { Session } from '../../hooks/useSession';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { FeedbackCard } from './FeedbackCard';
import { NextFrameSwap } from './NextFrameSwap';

const PANEL_HEIGHTS = { compact: 130, regular: 250 };
// With large text, a taller panel would push every choice off the screen.
const MAX_PANEL_HEIGHT = 320;

type Props = {
  session: Session;
  question: Question;
  prompt: string;
  isClipPlaying?: boolean;
  /** The speaker card or the signal, until the feedback replaces it. */
  children: ReactNode;
};

/** One question with four written choices. */
export function QuizLayout({ session, question, prompt, isClipPlaying, children }: Props) {
  const t = useTranslator();
  useKeepAwake();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const { itemIndex, questions, status, answer, attempt } = session;
  const isRevealed = status === 'answered' || status === 'unplayable';
  const isLastItem = itemIndex === questions.length - 1;
  const minHeight = Math.min(
    MAX_PANEL_HEIGHT,
    PANEL_HEIGHTS[isCompact ? 'compact' : 'regular'] * Math.max(1, fontScale),
  );

  // The verdict is pinned, so that it shows even after scrolling to the last choice.
  const header = (
    <>
      <SessionHeader itemIndex={itemIndex} itemCount={questions.length} />
      <View style={styles.prompt}>
        <SessionPrompt
          prompt={status === 'unplayable' ? t('session.notScored') : prompt}
          answer={answer}
          isClipPlaying={isClipPlaying}
        />
      </View>
    </>
  );
  // Pinned, a large notice would cover the choices.
  const saveError = session.hasSaveError && <SaveErrorNotice onRetry={session.saveAttempt} />;
  const footer = (
    <>
      {!isLargeText && saveError}
      <Button
        label={t(isLastItem ? 'session.seeResult' : 'common.next')}
        isDisabled={!isRevealed}
        onPress={() => session.dispatchEvent(itemIndex, { type: 'advance' })}
        testID="next"
      />
    </>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      scrollKey={itemIndex}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
    >
      <EnglishAudioBanner heardLanguage={attempt.language} />
      {/* The panel's height does not depend on its content, so the choices never move. */}
      <View style={[{ minHeight }, !isCompact && styles.growingPanel]}>
        <View style={StyleSheet.absoluteFill}>
          {/* The verdict and the marked choices take the first frame, and the heavier card the next. */}
          <NextFrameSwap
            key={itemIndex}
            replacement={isRevealed && <FeedbackCard session={session} question={question} />}
          >
            {children}
          </NextFrameSwap>
        </View>
      </View>
      <TextChoices
        question={question}
        answer={answer}
        isRevealed={isRevealed}
        onSelect={(meaningId) => session.submitAnswer(itemIndex, meaningId)}
      />
      {isCompact && isRevealed && <MeaningNote meaningId={question.meaning.id} />}
      {isLargeText && saveError}
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs + 2 },
  content: { paddingBottom: spacing.xs },
  compactContent: { gap: spacing.xs + 2, paddingTop: 0 },
  growingPanel: { flexGrow: 1 },
});

import { useState } from 'react';
import { View } from 'react-native';

import { EnglishAudioBanner } from '../../components/phrase/EnglishAudioBanner';
import { MeaningText } from '../../components/phrase/MeaningText';
import { PhraseText } from '../../components/phrase/PhraseText';
import { PictureChoices } from '../../components/session/PictureChoices';
import { SaveErrorNotice } from '../../components/session/SaveErrorNotice';
import { SessionHeader } from '../../components/session/SessionHeader';
import { SessionPrompt } from '../../components/session/SessionPrompt';
import { SessionResult } from '../../components/session/SessionResult';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { useGoBack } from '../../hooks/useGoBack';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useTapGuard } from '../../hooks/useTapGuard';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { DrillTimer } from './DrillTimer';
import { useDrill } from './useDrill';

export function DrillScreen() {
  const t = useTranslator();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const goBack = useGoBack();
  const { session, isPaused, isWindowOpen, pauseDrill, resumeDrill } = useDrill();
  const { question, itemIndex, questions, status, answer, attempt } = session;
  const [isExitPromptOpen, setIsExitPromptOpen] = useState(false);
  const { guardStyle, startGuard } = useTapGuard({ isInitiallyOn: true });
  useKeepAwake(question !== undefined);

  function closePauseSheet() {
    startGuard();
    resumeDrill();
  }

  function handleExitPromptChange(isOpen: boolean) {
    setIsExitPromptOpen(isOpen);
    if (isOpen) pauseDrill();
  }

  if (!question) return <SessionResult session={session} />;
  const isRevealed = status === 'answered' || status === 'unplayable';
  const isClipPlaying = status === 'presenting';

  const header = (
    <SessionHeader itemIndex={itemIndex} itemCount={questions.length}>
      <IconButton
        icon="pause"
        variant="tinted"
        label={t('drill.pause')}
        onPress={pauseDrill}
        testID="pause"
      />
    </SessionHeader>
  );
  const pauseButtons = (
    <>
      <Button variant="secondary" label={t('drill.quit')} onPress={goBack} />
      <Button label={t('drill.resume')} onPress={closePauseSheet} testID="resume" />
    </>
  );

  return (
    <Screen header={header}>
      <EnglishAudioBanner heardLanguage={attempt.language} isStatic />
      {session.hasSaveError && (
        <SaveErrorNotice
          onRetry={session.saveAttempt}
          onExitPromptChange={handleExitPromptChange}
        />
      )}
      <View style={styles.panel}>
        {isRevealed ? (
          <>
            <PhraseText
              phrase={question.phrase}
              language={attempt.language}
              variant={isCompact ? 'heading' : 'title'}
              align="center"
            />
            <MeaningText
              meaningId={question.meaning.id}
              variant={isCompact ? 'body' : 'heading'}
              color="primary"
              align="center"
            />
          </>
        ) : (
          <DrillTimer key={itemIndex} isClipPlaying={isClipPlaying} isWindowOpen={isWindowOpen} />
        )}
      </View>
      <SessionPrompt
        prompt={t(status === 'unplayable' ? 'session.notScored' : 'drill.prompt')}
        answer={answer}
        isClipPlaying={isClipPlaying}
        isCentered
      />
      <View style={guardStyle}>
        <PictureChoices
          key={itemIndex}
          question={question}
          answer={answer}
          isRevealed={isRevealed}
          hasCaptions={false}
          onSelect={(meaningId) => session.submitAnswer(itemIndex, meaningId)}
        />
      </View>
      {/* iOS presents one modal at a time. */}
      {isPaused && !isExitPromptOpen && (
        <Sheet title={t('drill.pausedTitle')} onClose={closePauseSheet} footer={pauseButtons}>
          <AppText color="secondary">{t('drill.pausedMessage')}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  panel: {
    flexGrow: 1,
    minHeight: 152,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: theme.primary.tint,
  },
}));

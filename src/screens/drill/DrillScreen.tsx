import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
import { spacing } from '../../theme/tokens';
import { DrillTimer } from './DrillTimer';
import { useDrill } from './useDrill';

export function DrillScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, isPaused, isWindowOpen, pauseDrill, resumeDrill } = useDrill();
  const { question, itemIndex, questions, status, answer, attempt } = session;

  if (!question) return <SessionResult session={session} />;
  const isRevealed = status === 'answered' || status === 'unplayable';
  const isClipPlaying = status === 'presenting';

  const header = (
    <SessionHeader itemIndex={itemIndex} itemCount={questions.length}>
      <IconButton
        icon={Pause}
        variant="tinted"
        label={t('drill.pause')}
        onPress={pauseDrill}
        testID="pause"
      />
    </SessionHeader>
  );
  const pauseButtons = (
    <>
      <Button variant="secondary" label={t('drill.quit')} onPress={() => navigation.goBack()} />
      <Button label={t('drill.resume')} onPress={resumeDrill} testID="resume" />
    </>
  );

  return (
    <Screen header={header} contentStyle={styles.content}>
      <EnglishAudioBanner heardLanguage={attempt.language} isStatic />
      {session.hasSaveError && <SaveErrorNotice onRetry={session.saveAttempt} />}
      <View style={styles.stage}>
        {isRevealed ? (
          <>
            <PhraseText
              phrase={question.phrase}
              language={attempt.language}
              variant="heading"
              align="center"
            />
            <MeaningText meaningId={question.meaning.id} color="primary" align="center" />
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
      <PictureChoices
        key={itemIndex}
        question={question}
        answer={answer}
        isRevealed={isRevealed}
        hasCaptions={false}
        onSelect={(meaningId) => session.submitAnswer(itemIndex, meaningId)}
      />
      {isPaused && (
        <Sheet title={t('drill.pausedTitle')} onClose={resumeDrill} footer={pauseButtons}>
          <AppText color="secondary">{t('drill.pausedMessage')}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.xl },
  stage: {
    flexGrow: 1,
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});

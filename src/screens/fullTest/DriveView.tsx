import { StyleSheet, View } from 'react-native';

import { DriveScenery } from '../../components/illustrations/DriveScenery';
import { EnglishAudioBanner } from '../../components/phrase/EnglishAudioBanner';
import { ExitGuard } from '../../components/session/ExitGuard';
import { PictureChoices } from '../../components/session/PictureChoices';
import { SessionHeader } from '../../components/session/SessionHeader';
import { SessionPrompt } from '../../components/session/SessionPrompt';
import { UnplayableCard } from '../../components/session/UnplayableCard';
import { Waveform } from '../../components/session/Waveform';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import type { SectionId } from '../../domain/content';
import type { Question } from '../../domain/questions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact, useIsLargeText } from '../../hooks/useScreenSize';
import { useTapGuard } from '../../hooks/useTapGuard';
import { useTranslator } from '../../i18n/TranslatorContext';
import { palette, radius, spacing } from '../../theme/tokens';
import { RepeatButton } from './RepeatButton';
import { RouteStepper } from './RouteStepper';
import type { Drive } from './useDrive';

function getScenerySetting(sectionId: SectionId) {
  if (sectionId === 'before_you_drive' || sectionId === 'return_to_centre') return 'parking_lot';
  return sectionId === 'highway' ? 'highway' : 'street';
}

function SpeakingCard() {
  const t = useTranslator();
  return (
    <Card testID="speaking" style={styles.speakingCard}>
      <Waveform isPlaying color={palette.laneYellow} />
      <AppText variant="heading" align="center">
        {t('fullTest.speakingTitle')}
      </AppText>
      <AppText variant="small" color="secondary" align="center">
        {t('fullTest.speakingHint')}
      </AppText>
    </Card>
  );
}

type Props = { drive: Drive; question: Question };

export function DriveView({ drive, question }: Props) {
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompact();
  const { guardStyle, startGuard } = useTapGuard();
  const { status, itemIndex, questions, attempt } = drive.session;
  const sectionId = question.meaning.collectionId as SectionId;
  const isPaused = status === 'interrupted' || status === 'unplayable';
  const hasScenery =
    status === 'presenting' || (status === 'heard' && (!isCompact || attempt.isPicturesOnly));
  useAnnouncement(status === 'interrupted' ? t('fullTest.pausedTitle') : null);

  const header = (
    <SessionHeader
      title={t(`common.sections.${sectionId}`)}
      itemIndex={itemIndex}
      itemCount={questions.length}
    />
  );
  const footer = isPaused ? (
    <Button label={t('fullTest.resume')} onPress={drive.resumeDrive} testID="resume" />
  ) : (
    <View style={guardStyle}>
      <RepeatButton
        remainingCount={drive.remainingRepeatCount}
        isDisabled={!drive.canRepeat}
        onPress={() => void drive.requestRepeat()}
      />
    </View>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      scrollKey={isLargeText ? itemIndex : undefined}
      contentStyle={styles.content}
    >
      <RouteStepper level={attempt.level} currentSectionId={sectionId} />
      <EnglishAudioBanner heardLanguage={attempt.language} isStatic />
      {hasScenery && (
        <View style={styles.scenery}>
          <DriveScenery
            setting={getScenerySetting(sectionId)}
            isMoving={sectionId !== 'before_you_drive'}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      {status === 'presenting' && <SpeakingCard />}
      {status === 'heard' && (
        <>
          <SessionPrompt prompt={t('fullTest.prompt')} />
          <PictureChoices
            question={question}
            isRevealed={false}
            hasCaptions={!attempt.isPicturesOnly}
            onSelect={drive.selectChoice}
          />
        </>
      )}
      {status === 'interrupted' && (
        <EmptyState
          picture="paused"
          title={t('fullTest.pausedTitle')}
          message={t('fullTest.pausedMessage')}
        />
      )}
      {status === 'unplayable' && (
        <UnplayableCard question={question} language={attempt.language} />
      )}
      <ExitGuard
        messages="fullTest.quit"
        onOpenChange={(isOpen) => {
          if (!isOpen) startGuard();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
  scenery: { flexGrow: 1, minHeight: 72, borderRadius: radius.lg, overflow: 'hidden' },
  speakingCard: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radius.lg,
  },
});

import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getWording } from '../../data/content';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGoBack } from '../../hooks/useGoBack';
import type { Session } from '../../hooks/useSession';
import { useTapGuard } from '../../hooks/useTapGuard';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Confetti } from '../illustrations/Confetti';
import { SpotPicture } from '../illustrations/SpotPicture';
import { PhraseRow } from '../phrase/PhraseRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { NoAudioView } from './NoAudioView';
import { SaveErrorNotice } from './SaveErrorNotice';
import { getVerdict, ScoreCard } from './ScoreCard';
import { SectionBreakdown } from './SectionBreakdown';

export function SessionResult({ session }: { session: Session }) {
  return session.answers.length === 0 ? <NoAudioView /> : <ScoredResult session={session} />;
}

function ScoredResult({ session }: { session: Session }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { attempt, answers } = session;
  const { mode, correctCount, totalCount } = attempt;
  const verdict = getVerdict(attempt);
  const phraseIds = answers.filter((answer) => !answer.isCorrect).map(({ phraseId }) => phraseId);

  const score = t('session.result.correctCount', { value: correctCount, total: totalCount });
  useAnnouncement(`${t(`session.result.${verdict}`)}. ${score}`);

  const { guardStyle } = useTapGuard({ isInitiallyOn: true });

  function retryMissed() {
    const routeName = mode === 'signals' ? 'SignalQuiz' : 'Quiz';
    navigation.dispatch(
      StackActions.replace(routeName, { phraseIds, itemCount: phraseIds.length }),
    );
  }

  const hasMisses = phraseIds.length > 0;
  const footer = (
    <ButtonRow>
      <Button
        variant={hasMisses ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={goBack}
        testID="done"
        style={styles.fill}
      />
      {hasMisses && (
        <Button
          label={t('session.result.retryMissed')}
          onPress={retryMissed}
          testID="retry-missed"
          style={styles.wide}
        />
      )}
    </ButtonRow>
  );

  return (
    <View style={[styles.fill, guardStyle]}>
      <Screen header={<Header exit="close" title={t('session.result.title')} />} footer={footer}>
        <ScoreCard attempt={attempt} />
        {session.hasSaveError && <SaveErrorNotice onRetry={session.saveAttempt} />}
        {(mode === 'full' || mode === 'drill') && <SectionBreakdown items={answers} />}
        {mode === 'full' && (
          <AppText variant="caption" color="secondary">
            {t('session.result.disclaimer')}
          </AppText>
        )}
        {hasMisses ? (
          <AppText variant="heading" role="heading">
            {t('session.result.missed', { value: phraseIds.length })}
          </AppText>
        ) : (
          <View style={styles.trophy}>
            <SpotPicture name="all_mastered" width={220} />
          </View>
        )}
        {phraseIds.map((phraseId) => (
          <PhraseRow key={phraseId} {...getWording(phraseId)} language={attempt.language} />
        ))}
      </Screen>
      {(verdict === 'passed' || verdict === 'perfect') && <Confetti />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { flex: 2 },
  trophy: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});

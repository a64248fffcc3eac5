import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { DirectionView } from '../../components/ui/DirectionView';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { getMeanings } from '../../data/content';
import { SIGNAL_TYPES } from '../../domain/content';
import { useProfile } from '../../hooks/useProfile';
import { useIsLargeText } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { SignalCard } from './SignalCard';

export function SignalsScreen() {
  const t = useTranslator();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const signals = getMeanings(useProfile().testLevel, 'signals');

  const quizButton = (
    <Button
      label={t('signals.quiz')}
      onPress={() => navigation.navigate('SignalQuiz', {})}
      testID="quiz-signals"
    />
  );

  return (
    <Screen header={<Header title={t('learn.handSignals')} />} footer={quizButton}>
      <AppText variant="small" color="secondary">
        {t('signals.intro')}
      </AppText>
      {SIGNAL_TYPES.map((signalType) => (
        <Fragment key={signalType}>
          <SectionHeading
            title={t(`signals.types.${signalType}.title`)}
            hint={t(`signals.types.${signalType}.hint`)}
          />
          {/* Never mirrored, so the signal for "left" stays on the left of its pair. */}
          <DirectionView language="en" style={styles.grid}>
            {signals
              .filter((meaning) => meaning.signalType === signalType)
              .map((meaning) => (
                <View key={meaning.id} style={[styles.cell, isLargeText && styles.wideCell]}>
                  <SignalCard meaning={meaning} />
                </View>
              ))}
          </DirectionView>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  wideCell: { width: '100%' },
});

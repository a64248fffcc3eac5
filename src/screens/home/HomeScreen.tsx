import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { AppLogo } from '../../components/illustrations/AppLogo';
import { EnglishAudioBanner } from '../../components/phrase/EnglishAudioBanner';
import { TestDayLink } from '../../components/phrase/TestDayLink';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { LinkTile, TileRow } from '../../components/ui/TileRow';
import { getInstructions } from '../../data/content';
import { readBestFullTest } from '../../db/attempts';
import { getFullTestLength } from '../../domain/fullTest';
import { summarizeMastery } from '../../domain/mastery';
import { QUICK_QUIZ_LENGTH } from '../../domain/quiz';
import { useHeardLanguage, useProfile } from '../../hooks/useProfile';
import { useHistoryQuery, useProgressMap } from '../../hooks/useProgress';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { CountdownCard } from './CountdownCard';
import { DailyStats } from './DailyStats';
import { NextLessonCard } from './NextLessonCard';

export function HomeScreen() {
  const t = useTranslator();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { testLevel, testLanguage } = useProfile();
  const heardLanguage = useHeardLanguage();
  const mastery = summarizeMastery(getInstructions(testLevel), useProgressMap());
  const bestTest = useHistoryQuery(
    useCallback(
      (database) => readBestFullTest(database, testLevel, heardLanguage),
      [testLevel, heardLanguage],
    ),
  );

  const header = (
    <Header exit="none">
      <AppLogo size={32} />
      <AppText
        variant="heading"
        language="en"
        role="heading"
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        ClearTurn
      </AppText>
      <Button
        variant="tinted"
        isPill
        label={`${testLevel} · ${t(`common.testLanguages.${testLanguage}`)}`}
        onPress={() => navigation.navigate('Tabs', { screen: 'SettingsTab' })}
        maxFontSizeMultiplier={1.2}
        style={styles.testButton}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <CountdownCard masteryRatio={mastery.ratio} />
      {/* On a short phone the lesson comes first, so that its button needs no scrolling. */}
      {!isCompact && <DailyStats />}
      <NextLessonCard />
      {isCompact && <DailyStats />}
      <EnglishAudioBanner heardLanguage={heardLanguage} />
      <TileRow>
        <LinkTile
          icon="headphones"
          accent="success"
          title={t('home.quickQuiz')}
          subtitle={t('common.instructionCount', { count: QUICK_QUIZ_LENGTH })}
          onPress={() => navigation.navigate('Quiz', { itemCount: QUICK_QUIZ_LENGTH })}
          testID="quick-quiz"
        />
        <LinkTile
          icon="car-front"
          accent="test"
          title={t('common.modes.full')}
          subtitle={
            bestTest
              ? t('home.bestScore', { value: bestTest.correctCount, total: bestTest.totalCount })
              : t('common.instructionCount', { count: getFullTestLength(testLevel) })
          }
          onPress={() => navigation.navigate('Briefing')}
          testID="full-test"
        />
      </TileRow>
      <TestDayLink />
      <AppText variant="caption" color="secondary" align="center">
        {t('common.notAffiliated')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
  testButton: { flexShrink: 1 },
});

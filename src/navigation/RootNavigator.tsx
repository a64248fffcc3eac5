import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { getDirection } from '../domain/languages';
import { useProfile } from '../hooks/useProfile';
import { DrillIntroScreen } from '../screens/drill/DrillIntroScreen';
import { DrillScreen } from '../screens/drill/DrillScreen';
import { FrenchPackScreen } from '../screens/frenchPack/FrenchPackScreen';
import { BriefingScreen } from '../screens/fullTest/BriefingScreen';
import { DriveScreen } from '../screens/fullTest/DriveScreen';
import { PhraseScreen } from '../screens/learn/PhraseScreen';
import { LessonScreen } from '../screens/lesson/LessonScreen';
import { LevelScreen } from '../screens/onboarding/LevelScreen';
import { MeaningLanguageScreen } from '../screens/onboarding/MeaningLanguageScreen';
import { TestLanguageScreen } from '../screens/onboarding/TestLanguageScreen';
import { QuizScreen } from '../screens/quiz/QuizScreen';
import { SignalQuizScreen } from '../screens/quiz/SignalQuizScreen';
import { ExaminerCardScreen } from '../screens/testDay/ExaminerCardScreen';
import { TestDayScreen } from '../screens/testDay/TestDayScreen';
import { useTheme } from '../theme/ThemeContext';
import { darkTheme, lightTheme } from '../theme/tokens';
import { AppTabs } from './AppTabs';
import { STACK_OPTIONS } from './stackOptions';
import type { RootStackParams } from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: lightTheme.background } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkTheme.background } },
};

// With Metro's inline requires, `getComponent` defers a screen's modules until it first opens.
export function RootNavigator() {
  const { onboarded, interfaceLanguage } = useProfile();
  const { isDark } = useTheme();
  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[isDark ? 'dark' : 'light']}
      direction={getDirection(interfaceLanguage)}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={AppTabs} />
            <Stack.Screen name="Phrase" getComponent={() => PhraseScreen} />
            <Stack.Screen name="Lesson" getComponent={() => LessonScreen} />
            <Stack.Screen name="Quiz" getComponent={() => QuizScreen} />
            <Stack.Screen name="SignalQuiz" getComponent={() => SignalQuizScreen} />
            <Stack.Screen name="DrillIntro" getComponent={() => DrillIntroScreen} />
            <Stack.Screen name="Drill" getComponent={() => DrillScreen} />
            <Stack.Screen name="Briefing" getComponent={() => BriefingScreen} />
            <Stack.Screen name="Drive" getComponent={() => DriveScreen} />
            <Stack.Screen name="FrenchPack" getComponent={() => FrenchPackScreen} />
            <Stack.Screen name="TestDay" getComponent={() => TestDayScreen} />
            <Stack.Screen name="ExaminerCard" getComponent={() => ExaminerCardScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="OnboardingLevel" component={LevelScreen} />
            <Stack.Screen name="OnboardingTestLanguage" component={TestLanguageScreen} />
            <Stack.Screen name="OnboardingMeaningLanguage" component={MeaningLanguageScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

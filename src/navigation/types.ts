import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Attempt } from '../domain/attempt';
import type { SectionId } from '../domain/content';
import type { QuizRequest } from '../domain/quiz';

export type HomeStackParams = { Home: undefined };

export type LearnStackParams = {
  Learn: undefined;
  Section: { sectionId: SectionId };
  Signals: undefined;
  SpeechPhrases: undefined;
  Speak: { phraseId: string };
};

export type PractiseStackParams = { Practise: undefined };

export type ProgressStackParams = { Progress: undefined; AttemptReview: { attempt: Attempt } };

export type SettingsStackParams = { Settings: undefined; About: undefined };

export type TabParams = {
  HomeTab: NavigatorScreenParams<HomeStackParams> | undefined;
  LearnTab: NavigatorScreenParams<LearnStackParams> | undefined;
  PractiseTab: NavigatorScreenParams<PractiseStackParams> | undefined;
  ProgressTab: NavigatorScreenParams<ProgressStackParams> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsStackParams> | undefined;
};

/** Onboarding, the tabs, and the screens that open above the tabs. */
export type RootStackParams = {
  OnboardingLevel: undefined;
  OnboardingTestLanguage: undefined;
  OnboardingMeaningLanguage: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Phrase: { phraseId: string };
  Lesson: undefined;
  Quiz: QuizRequest;
  SignalQuiz: { phraseIds?: string[] };
  DrillIntro: undefined;
  Drill: undefined;
  Briefing: undefined;
  Drive: { isPicturesOnly: boolean };
  TestDay: undefined;
  ExaminerCard: undefined;
  FrenchPack: undefined;
};

// Types useNavigation. A screen in a tab's stack is reached by name only from that same stack.
declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends RootStackParams, LearnStackParams, ProgressStackParams, SettingsStackParams {}
  }
}

import { useMemo } from 'react';

import { getInstructions } from '../data/content';
import { planLesson, type Lesson } from '../domain/lesson';
import { useProfile, useUnplayablePhraseIds } from './useProfile';
import { useProgressMap } from './useProgress';

export function useLessonPlan(): Lesson {
  const { testLevel } = useProfile();
  const progressMap = useProgressMap();
  const unplayablePhraseIds = useUnplayablePhraseIds();
  return useMemo(
    () => planLesson(getInstructions(testLevel), progressMap, unplayablePhraseIds),
    [testLevel, progressMap, unplayablePhraseIds],
  );
}

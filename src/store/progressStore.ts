import { createStore, type StoreApi } from 'zustand/vanilla';

import { insertAttemptItem, writeAttempt } from '../db/attempts';
import { readProgressMap, writePhraseProgress } from '../db/phraseProgress';
import { deleteAllProgress } from '../db/reset';
import { insertSpeakAttempt } from '../db/speakAttempts';
import { readStudyDays, writeStudyDay } from '../db/studyDays';
import type { Answer, Attempt, SpeakAttempt } from '../domain/attempt';
import type { TestLanguage } from '../domain/languages';
import {
  applyAnswer,
  INITIAL_PROGRESS,
  type PhraseProgress,
  type ProgressMap,
} from '../domain/mastery';
import { getItemsAnswered, type StudyDay } from '../domain/streak';
import type { Database } from '../services/database';

type PhraseFlags = Partial<Pick<PhraseProgress, 'isKnown' | 'isStarred'>>;

/** Each action writes the database first. If that throws, the state does not change. */
export type ProgressState = {
  progressMaps: Record<TestLanguage, ProgressMap>;
  studyDays: StudyDay[];
  /** Increases when the stored attempts or speech attempts change. */
  historyRevision: number;
  /** Stores `attempt` and its `newAnswers` in one transaction. */
  saveAnswers(attempt: Attempt, newAnswers: readonly Answer[]): void;
  saveSpeakAttempt(attempt: SpeakAttempt): void;
  setPhraseFlags(language: TestLanguage, phraseId: string, flags: PhraseFlags): void;
  resetProgress(): void;
};

function readStoredProgress(database: Database) {
  return {
    progressMaps: { en: readProgressMap(database, 'en'), fr: readProgressMap(database, 'fr') },
    studyDays: readStudyDays(database),
  };
}

export function createProgressStore(database: Database): StoreApi<ProgressState> {
  return createStore((set, get) => ({
    ...readStoredProgress(database),
    historyRevision: 0,

    saveAnswers(attempt, newAnswers) {
      const { progressMaps, historyRevision } = get();
      const progressMap = new Map(progressMaps[attempt.language]);
      let { studyDays } = get();

      database.runTransaction(() => {
        writeAttempt(database, attempt);
        for (const answer of newAnswers) {
          const { phraseId, date } = answer;
          const progress = applyAnswer(progressMap.get(phraseId) ?? INITIAL_PROGRESS, answer);
          const itemsAnswered = getItemsAnswered(studyDays, date) + 1;
          insertAttemptItem(database, attempt.id, answer);
          writePhraseProgress(database, attempt.language, phraseId, progress);
          writeStudyDay(database, date, itemsAnswered);
          progressMap.set(phraseId, progress);
          studyDays = [...studyDays.filter((day) => day.date !== date), { date, itemsAnswered }];
        }
      });
      set({
        progressMaps: { ...progressMaps, [attempt.language]: progressMap },
        studyDays,
        historyRevision: historyRevision + 1,
      });
    },

    saveSpeakAttempt(attempt) {
      insertSpeakAttempt(database, attempt);
      set({ historyRevision: get().historyRevision + 1 });
    },

    setPhraseFlags(language, phraseId, flags) {
      const { progressMaps } = get();
      const progress = { ...(progressMaps[language].get(phraseId) ?? INITIAL_PROGRESS), ...flags };
      writePhraseProgress(database, language, phraseId, progress);
      const progressMap = new Map(progressMaps[language]).set(phraseId, progress);
      set({ progressMaps: { ...progressMaps, [language]: progressMap } });
    },

    resetProgress() {
      deleteAllProgress(database);
      set({ ...readStoredProgress(database), historyRevision: get().historyRevision + 1 });
    },
  }));
}

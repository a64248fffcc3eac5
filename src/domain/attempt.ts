import type { Level } from './content';
import type { TestLanguage } from './languages';
import type { LocalDate } from './localDate';

export type SessionMode = 'quiz' | 'drill' | 'full' | 'signals';

export type Attempt = {
  id: string;
  mode: SessionMode;
  level: Level;
  /** The language that was heard. */
  language: TestLanguage;
  startedAt: number;
  finishedAt: number | null;
  totalCount: number;
  correctCount: number;
  repeatsUsed: number;
  /** Null for every mode except the full test. */
  isPassed: boolean | null;
  isPicturesOnly: boolean;
};

export type AttemptItem = {
  itemIndex: number;
  phraseId: string;
  /** The chosen meaning; null when the response window closed. */
  chosenId: string | null;
  isCorrect: boolean;
  responseMs: number;
};

export type Answer = AttemptItem & { answeredAt: number; date: LocalDate };

export type SpeakAttempt = {
  id: string;
  phraseId: string;
  language: TestLanguage;
  spokenAt: number;
  transcript: string;
  score: number;
  isPassed: boolean;
};

export function countCorrect(items: readonly AttemptItem[]): number {
  return items.filter((item) => item.isCorrect).length;
}

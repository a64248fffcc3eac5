import guide from '../../content/guide.json';
import type { Level } from '../domain/content';
import type { LocalDate } from '../domain/localDate';

export type GuideStep = {
  id: 'check_in' | 'declaration' | 'vehicle_check' | 'opening_statement' | 'drive' | 'result';
  levels: Level[];
  examinerPhraseIds: string[];
  learnerPhraseIds: string[];
};

type Guide = {
  /** When the shortened G test was last reported to be in use. Only the month is shown. */
  shortenedGTestCheckedOn: LocalDate;
  whenLostPhraseIds: string[];
  examinerCardPhraseId: string;
  steps: GuideStep[];
};

export const GUIDE = guide as Guide;

export function getGuideSteps(level: Level): GuideStep[] {
  return GUIDE.steps.filter((step) => step.levels.includes(level));
}

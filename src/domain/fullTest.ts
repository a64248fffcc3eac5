import { getSectionIds, type Level, type SectionId } from './content';
import type { Question, QuestionSource } from './questions';
import { generateRoute } from './route';

export const REPEAT_REQUEST_LIMIT = 3;

/** This many unplayable clips in a row end a drive without a result. */
export const CONSECUTIVE_FAILURE_LIMIT = 3;

const PASS_PERCENT = 85;

const SECTION_ITEM_COUNTS: Record<SectionId, number> = {
  before_you_drive: 5,
  turns: 7,
  lanes_and_speed: 5,
  stopping_and_parking: 3,
  manoeuvres: 2,
  highway: 7,
  return_to_centre: 3,
};

export function getFullTestLength(level: Level): number {
  return getSectionIds(level).reduce((sum, sectionId) => sum + SECTION_ITEM_COUNTS[sectionId], 0);
}

export function getPassThreshold(itemCount: number): number {
  return Math.floor((PASS_PERCENT * itemCount) / 100);
}

export function isPassingScore(correctCount: number, itemCount: number): boolean {
  return correctCount >= getPassThreshold(itemCount);
}

/** A G2 `source` has no highway meanings, so that section yields no questions. */
export function generateFullTest(source: QuestionSource): Question[] {
  return generateRoute(source, SECTION_ITEM_COUNTS);
}

import type { Level } from './content';
import type { Question, QuestionSource } from './questions';
import { generateRoute, type SectionItemCounts } from './route';

export const DRILL_LENGTH = 20;
export const RESPONSE_WINDOW_MS = 6000;

const SECTION_ITEM_COUNTS: Record<Level, SectionItemCounts> = {
  G2: {
    before_you_drive: 3,
    turns: 6,
    lanes_and_speed: 4,
    stopping_and_parking: 3,
    manoeuvres: 2,
    return_to_centre: 2,
  },
  G: {
    before_you_drive: 2,
    turns: 5,
    lanes_and_speed: 3,
    stopping_and_parking: 2,
    manoeuvres: 2,
    highway: 4,
    return_to_centre: 2,
  },
};

export function generateDrill(source: QuestionSource, level: Level): Question[] {
  return generateRoute(source, SECTION_ITEM_COUNTS[level]);
}

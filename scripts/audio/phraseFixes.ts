import type { Voice } from '../../src/domain/clip';
import type { TestLanguage } from '../../src/domain/languages';

export type PhraseFix = { search: string; replacement: string; voice?: Voice };

// Pico reads some occurrences of the verb "est" as the direction.
const VERB_EST: PhraseFix = { search: ' est ', replacement: ' ait ' };

/** Fixes by phrase id. A comma adds a pause. A fix without `voice` applies to both voices. */
export const PHRASE_FIXES: Record<TestLanguage, Record<string, PhraseFix[]>> = {
  en: {},
  fr: {
    vehicle_check_unlock_door_2: [VERB_EST],
    turn_right_on_red_2: [VERB_EST],
    hazards_on_while_stopped_2: [VERB_EST],
  },
};

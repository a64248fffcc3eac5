import { countWordErrors } from '../../src/domain/wordDistance';
import { replaceWords } from './replaceWords';

/** Spellings of the same words. */
const SPELLING_VARIANTS = {
  '400': 'four hundred',
  alright: 'all right',
  backup: 'back up',
  birthdate: 'birth date',
  cancelled: 'canceled',
  carpool: 'car pool',
  centre: 'center',
  "centre's": "center's",
  colour: 'color',
  crossover: 'cross over',
  curbside: 'curb side',
  downhill: 'down hill',
  drivetest: 'drive test',
  handbrake: 'hand brake',
  hov: 'h o v',
  into: 'in to',
  kilometres: 'kilometers',
  licence: 'license',
  manoeuvre: 'maneuver',
  ok: 'okay',
  onto: 'on to',
  practise: 'practice',
  qew: 'q e w',
  reenter: 're enter',
  seatbelt: 'seat belt',
  slowdown: 'slow down',
  streetcar: 'street car',
  uphill: 'up hill',
};

/** Words with identical phonemes, which no recording can distinguish. */
const HOMOPHONES = {
  break: 'brake',
  breaks: 'brakes',
  four: 'for',
  hear: 'here',
  know: 'no',
  oh: 'o',
  their: 'there',
  too: 'to',
  two: 'to',
  won: 'one',
  write: 'right',
  "you're": 'your',
};

export function normalizeWords(text: string): string[] {
  const respelledText = replaceWords(text.toLowerCase(), SPELLING_VARIANTS);
  const words = replaceWords(respelledText, HOMOPHONES).replace(/'s\b/g, 's');
  return words.match(/[\p{L}\d']+/gu) ?? [];
}

/** True if "left" replaced "right" or the reverse. A direction that is only lost or added is not. */
export function hasSwappedDirection(expectedWords: string[], actualWords: string[]): boolean {
  const isDirection = (word: string) => word === 'left' || word === 'right';
  const expected = expectedWords.filter(isDirection);
  const actual = actualWords.filter(isDirection);
  return countWordErrors(expected, actual) > Math.abs(expected.length - actual.length);
}

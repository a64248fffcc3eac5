import beforeYouDrive from '../content/phrases/before_you_drive.json';
import highway from '../content/phrases/highway.json';
import lanesAndSpeed from '../content/phrases/lanes_and_speed.json';
import manoeuvres from '../content/phrases/manoeuvres.json';
import returnToCentre from '../content/phrases/return_to_centre.json';
import stoppingAndParking from '../content/phrases/stopping_and_parking.json';
import turns from '../content/phrases/turns.json';
import { TRANSLATION_LOADERS } from '../src/data/translations.generated';
import type { MeaningRecord } from '../src/domain/content';

/**
 * Copies every instruction in memory, for the benchmark. It must run before the app reads the
 * content. The copies have Punjabi meanings and no clips.
 */
export function multiplyContent(multiplier: number): void {
  const translations = TRANSLATION_LOADERS.pa();
  const sections = [
    beforeYouDrive,
    turns,
    lanesAndSpeed,
    stoppingAndParking,
    manoeuvres,
    highway,
    returnToCentre,
  ] as MeaningRecord[][];

  for (const section of sections) {
    for (const meaning of [...section]) {
      for (let copyIndex = 1; copyIndex < multiplier; copyIndex += 1) {
        const suffix = `_copy_${copyIndex}`;
        const copy = structuredClone(meaning);
        copy.id += suffix;
        copy.choiceGroupId += suffix;
        copy.phrases.forEach((phrase) => (phrase.id += suffix));
        translations[copy.id] = translations[meaning.id]!;
        section.push(copy);
      }
    }
  }
}

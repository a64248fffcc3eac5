import bundle from '../../content/bundle.json';
import beforeYouDrive from '../../content/phrases/before_you_drive.json';
import highway from '../../content/phrases/highway.json';
import lanesAndSpeed from '../../content/phrases/lanes_and_speed.json';
import learnerSays from '../../content/phrases/learner_says.json';
import manoeuvres from '../../content/phrases/manoeuvres.json';
import returnToCentre from '../../content/phrases/return_to_centre.json';
import signals from '../../content/phrases/signals.json';
import stoppingAndParking from '../../content/phrases/stopping_and_parking.json';
import turns from '../../content/phrases/turns.json';
import {
  COLLECTION_IDS,
  type CollectionId,
  type Level,
  type Meaning,
  type MeaningRecord,
  type Wording,
} from '../domain/content';

export const CONTENT_VERSION = bundle.contentVersion;

export const SAMPLE_PHRASE_ID = 'turn_left_at_lights_1';
export const REPEAT_REQUEST_PHRASE_ID = 'say_repeat_1';

// The content tests validate these files, so they are not parsed again on the phone.
const RECORDS = {
  before_you_drive: beforeYouDrive,
  turns,
  lanes_and_speed: lanesAndSpeed,
  stopping_and_parking: stoppingAndParking,
  manoeuvres,
  highway,
  return_to_centre: returnToCentre,
  learner_says: learnerSays,
  signals,
} as Record<CollectionId, MeaningRecord[]>;

/** Every meaning, in route order. */
export const ALL_MEANINGS: readonly Meaning[] = COLLECTION_IDS.flatMap((collectionId) =>
  RECORDS[collectionId]
    .map((record) => ({ ...record, collectionId }))
    .sort((first, second) => first.sortOrder - second.sortOrder),
);

const meaningsById = new Map(ALL_MEANINGS.map((meaning) => [meaning.id, meaning]));

const wordingsByPhraseId = new Map(
  ALL_MEANINGS.flatMap((meaning) =>
    meaning.phrases.map((phrase) => [phrase.id, { meaning, phrase }] as const),
  ),
);

export function getMeanings(level: Level, collectionId?: CollectionId): Meaning[] {
  return ALL_MEANINGS.filter(
    (meaning) =>
      meaning.levels.includes(level) && (!collectionId || meaning.collectionId === collectionId),
  );
}

export function getInstructions(level: Level): Meaning[] {
  return getMeanings(level).filter((meaning) => meaning.kind === 'instruction');
}

export function getAllPhraseIds(): string[] {
  return [...wordingsByPhraseId.keys()];
}

/** For stored ids, which a later content version can lack. */
export function findMeaning(meaningId: string): Meaning | undefined {
  return meaningsById.get(meaningId);
}

/** For stored ids, which a later content version can lack. */
export function findWording(phraseId: string): Wording | undefined {
  return wordingsByPhraseId.get(phraseId);
}

export function getWording(phraseId: string): Wording {
  const wording = findWording(phraseId);
  if (!wording) throw new Error(`Unknown phraseId "${phraseId}"`);
  return wording;
}

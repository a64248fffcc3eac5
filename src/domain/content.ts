import type { TestLanguage } from './languages';

export const LEVELS = ['G2', 'G'] as const;
export type Level = (typeof LEVELS)[number];

/** Sections in route order. */
export const SECTION_IDS = [
  'before_you_drive',
  'turns',
  'lanes_and_speed',
  'stopping_and_parking',
  'manoeuvres',
  'highway',
  'return_to_centre',
] as const;
export type SectionId = (typeof SECTION_IDS)[number];

/** One file in content/phrases/ per collection. */
export const COLLECTION_IDS = [...SECTION_IDS, 'learner_says', 'signals'] as const;
export type CollectionId = (typeof COLLECTION_IDS)[number];

export const SPEECH_TOPICS = [
  'ask_again',
  'confirm',
  'check_in',
  'during_drive',
  'result',
] as const;
type SpeechTopic = (typeof SPEECH_TOPICS)[number];

export const SIGNAL_TYPES = ['in_car', 'vehicle_check', 'driver_arm'] as const;
type SignalType = (typeof SIGNAL_TYPES)[number];

/** One wording of a meaning. `[Brackets]` in the texts mark keywords. */
export type Phrase = { id: string; textEn: string; textFr: string };

/** A meaning as it is stored in content/phrases/. */
export type MeaningRecord = {
  id: string;
  kind: 'instruction' | 'learnerSays' | 'signal';
  levels: Level[];
  isEssential: boolean;
  sortOrder: number;
  sourceText: string;
  note: string | null;
  action: string | null;
  choiceGroupId: string | null;
  illustrationId: string | null;
  topic?: SpeechTopic;
  signalType?: SignalType;
  phrases: [Phrase, ...Phrase[]];
};

export type Meaning = MeaningRecord & { collectionId: CollectionId };

export type Wording = { meaning: Meaning; phrase: Phrase };

export type Translation = { text: string; note: string | null };

export type TextSegment = { text: string; isKeyword: boolean };

export function getSectionIds(level: Level): SectionId[] {
  return SECTION_IDS.filter((sectionId) => level === 'G' || sectionId !== 'highway');
}

export function getWordings(meanings: readonly Meaning[]): Wording[] {
  return meanings.flatMap((meaning) => meaning.phrases.map((phrase) => ({ meaning, phrase })));
}

export function sortEssentialsFirst(meanings: readonly Meaning[]): Meaning[] {
  return [
    ...meanings.filter((meaning) => meaning.isEssential),
    ...meanings.filter((meaning) => !meaning.isEssential),
  ];
}

export function getMarkedText(phrase: Phrase, language: TestLanguage): string {
  return language === 'fr' ? phrase.textFr : phrase.textEn;
}

export function getPlainText(phrase: Phrase, language: TestLanguage): string {
  return getMarkedText(phrase, language).replace(/[[\]]/g, '');
}

export function quoteText(text: string, language: TestLanguage): string {
  return language === 'fr' ? `«\u00A0${text}\u00A0»` : `“${text}”`;
}

export function splitKeywords(markedText: string): TextSegment[] {
  return markedText
    .split(/[[\]]/)
    .map((text, index) => ({ text, isKeyword: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}

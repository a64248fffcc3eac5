import { getWordings, sortEssentialsFirst, type Meaning, type Wording } from './content';
import { isMastered, type ProgressMap } from './mastery';

export const PHRASE_FILTERS = ['all', 'essential', 'starred', 'notMastered'] as const;
export type PhraseFilter = (typeof PHRASE_FILTERS)[number];

const PREDICATES: Record<PhraseFilter, (wording: Wording, progressMap: ProgressMap) => boolean> = {
  all: () => true,
  essential: ({ meaning }) => meaning.isEssential,
  starred: ({ phrase }, progressMap) => progressMap.get(phrase.id)?.isStarred ?? false,
  notMastered: ({ phrase }, progressMap) => !isMastered(progressMap.get(phrase.id)),
};

/** Returns the wordings that pass `filter`: essentials first, those of one meaning adjacent. */
export function filterWordings(
  meanings: readonly Meaning[],
  filter: PhraseFilter,
  progressMap: ProgressMap,
): Wording[] {
  return getWordings(sortEssentialsFirst(meanings)).filter((wording) =>
    PREDICATES[filter](wording, progressMap),
  );
}

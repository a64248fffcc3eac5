import { useMemo } from 'react';

import { getMeanings } from '../../data/content';
import { getTranslation } from '../../data/translations';
import { getPlainText, getWordings, type Level } from '../../domain/content';
import type { MeaningLanguage, TestLanguage } from '../../domain/languages';
import { createSearchIndex, type SearchIndex } from '../../domain/search';
import { useProfile } from '../../hooks/useProfile';

function createIndexGetter(level: Level, testLanguage: TestLanguage, language: MeaningLanguage) {
  let index: SearchIndex | undefined;
  return () =>
    (index ??= createSearchIndex(
      getWordings(getMeanings(level)),
      ({ meaning, phrase }) =>
        `${getPlainText(phrase, testLanguage)} ${getTranslation(meaning.id, language).text}`,
    ));
}

/** Returns a getter that builds the index for the profile's level and languages on its first call. */
export function useSearchIndex(): () => SearchIndex {
  const { testLevel, testLanguage, meaningLanguage } = useProfile();
  return useMemo(
    () => createIndexGetter(testLevel, testLanguage, meaningLanguage),
    [testLevel, testLanguage, meaningLanguage],
  );
}

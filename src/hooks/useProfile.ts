import { useStore } from 'zustand';

import type { TestLanguage } from '../domain/languages';
import type { LocalDate } from '../domain/localDate';
import type { Profile } from '../domain/profile';
import { useRuntime } from './useRuntime';

export function useProfile(): Profile {
  return useStore(useRuntime().profileStore, (state) => state.profile);
}

export function useUpdateProfile(): (changes: Partial<Profile>) => void {
  return useRuntime().profileStore.getState().updateProfile;
}

export function useToday(): LocalDate {
  return useStore(useRuntime().todayStore, (state) => state.today);
}

export function useIsFrenchPlayable(): boolean {
  return useStore(useRuntime().packStore, (state) => state.isPlayable);
}

/** The language that sessions play and progress is stored in: English until French is downloaded. */
export function useHeardLanguage(): TestLanguage {
  const testLanguage = useStore(useRuntime().profileStore, (state) => state.profile.testLanguage);
  return useIsFrenchPlayable() ? testLanguage : 'en';
}

const NO_PHRASE_IDS: readonly string[] = [];

/** The phrases that have no clips in the heard language, because the French pack is outdated. */
export function useUnplayablePhraseIds(): readonly string[] {
  const isFrench = useHeardLanguage() === 'fr';
  return useStore(useRuntime().packStore, (state) =>
    isFrench ? state.missingPhraseIds : NO_PHRASE_IDS,
  );
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectInterfaceLanguage } from '../domain/languages';
import { parseProfile, type Profile } from '../domain/profile';
import { applyInterfaceLanguage } from '../i18n/i18n';
import type { Services } from '../services/services';

export const PROFILE_KEY = 'profile';

export type ProfileState = {
  profile: Profile;
  updateProfile(changes: Partial<Profile>): void;
};

export async function readProfile({ keyValueStore, device }: Services): Promise<Profile> {
  const storedJson = await keyValueStore.getItem(PROFILE_KEY);
  return parseProfile(storedJson, selectInterfaceLanguage(device.getLanguageTags()));
}

export function createProfileStore(
  { keyValueStore }: Services,
  initialProfile: Profile,
  onWriteError: (error: unknown) => void,
): StoreApi<ProfileState> {
  return createStore((set, get) => ({
    profile: initialProfile,
    updateProfile(changes) {
      const profile = { ...get().profile, ...changes };
      applyInterfaceLanguage(profile.interfaceLanguage);
      set({ profile });
      keyValueStore.setItem(PROFILE_KEY, JSON.stringify(profile)).catch(onWriteError);
    },
  }));
}

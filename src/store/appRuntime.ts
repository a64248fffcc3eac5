import { CONTENT_VERSION, getAllPhraseIds } from '../data/content';
import { migrateDatabase } from '../db/migrations';
import type { Profile } from '../domain/profile';
import type { Services } from '../services/services';
import { createPackStore } from './packStore';
import { createProfileStore } from './profileStore';
import { createProgressStore } from './progressStore';
import { createReminderStore } from './reminderStore';
import { createToastStore } from './toastStore';
import { createTodayStore } from './todayStore';

export type AppRuntime = ReturnType<typeof createAppRuntime>;

/** Opens the database and creates the stores. Throws when the database cannot be used. */
export function createAppRuntime(services: Services, profile: Profile) {
  const database = services.databaseFile.open();
  migrateDatabase(database);

  const toastStore = createToastStore();

  function reportWriteError(error: unknown): void {
    services.crashReporter.reportError(error);
    toastStore.getState().showToast('common.toasts.saveFailed');
  }

  return {
    services,
    database,
    toastStore,
    reportWriteError,
    todayStore: createTodayStore(services),
    profileStore: createProfileStore(services, profile, reportWriteError),
    progressStore: createProgressStore(database),
    reminderStore: createReminderStore(),
    packStore: createPackStore({
      packServices: services.packServices,
      database,
      contentVersion: CONTENT_VERSION,
      getPhraseIds: getAllPhraseIds,
    }),
  };
}

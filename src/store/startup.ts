import { NewerDatabaseError } from '../db/migrations';
import { selectInterfaceLanguage, type Language } from '../domain/languages';
import { applyInterfaceLanguage } from '../i18n/i18n';
import type { Services } from '../services/services';
import { loadFonts } from '../theme/fonts';
import { createAppRuntime, type AppRuntime } from './appRuntime';
import { readProfile } from './profileStore';

export type StartupFailure = 'startup' | 'unreadableDatabase' | 'newerDatabase';

export type StartupResult =
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; failure: StartupFailure; language: Language };

/** Loads what the first screen needs. Only `shouldEraseDatabase` ever deletes stored data. */
export async function startApp(
  services: Services,
  { shouldEraseDatabase = false } = {},
): Promise<StartupResult> {
  let language = selectInterfaceLanguage(services.device.getLanguageTags());
  let failure: StartupFailure = 'startup';
  try {
    const profile = await readProfile(services);
    language = profile.interfaceLanguage;
    // Without its fonts the app still starts, with system text and a box for each icon glyph.
    await loadFonts(profile.onboarded ? [language, profile.meaningLanguage] : [language]).catch(
      (error: unknown) => services.crashReporter.reportError(error),
    );

    failure = 'unreadableDatabase';
    if (shouldEraseDatabase) services.databaseFile.delete();
    const runtime = createAppRuntime(services, profile);
    void runtime.packStore.getState().restore();
    return { status: 'ready', runtime };
  } catch (error) {
    services.crashReporter.reportError(error);
    if (error instanceof NewerDatabaseError) failure = 'newerDatabase';
    return { status: 'failed', failure, language };
  } finally {
    applyInterfaceLanguage(language);
  }
}

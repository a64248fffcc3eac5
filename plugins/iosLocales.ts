import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

import { INTERFACE_LANGUAGES, type Language } from '../src/domain/languages';

/** Apple's codes where they differ from ours. Hong Kong phones select zh-HK, not yue. */
const APPLE_LOCALES: Partial<Record<Language, string[]>> = {
  zh: ['zh-Hans'],
  yue: ['yue-Hant', 'zh-HK'],
  tl: ['fil'],
  pt: ['pt-BR'],
};

const nativeTextsSchema = v.object({ microphonePermission: v.pipe(v.string(), v.nonEmpty()) });

function getNativeTextsPath(localesDirectory: string, language: Language): string {
  return join(localesDirectory, language, 'native.json');
}

export function readMicrophoneText(localesDirectory: string, language: Language): string {
  const path = getNativeTextsPath(localesDirectory, language);
  const result = v.safeParse(nativeTextsSchema, JSON.parse(readFileSync(path, 'utf8')));
  if (!result.success) throw new Error(`${path} requires a non-empty "microphonePermission".`);
  return result.output.microphonePermission;
}

/** Expo writes InfoPlist.strings without escaping. Its escapes are those of JSON. */
function escapeStringsValue(text: string): string {
  return JSON.stringify(text).slice(1, -1);
}

/** Returns the `locales` field of the app config, for each language that has a native.json. */
export function createIosLocales(localesDirectory: string, appName: string) {
  const entries = INTERFACE_LANGUAGES.filter((language) =>
    existsSync(getNativeTextsPath(localesDirectory, language)),
  ).flatMap((language) => {
    const microphoneText = escapeStringsValue(readMicrophoneText(localesDirectory, language));
    const ios = {
      CFBundleDisplayName: appName,
      NSMicrophoneUsageDescription: microphoneText,
      NSSpeechRecognitionUsageDescription: microphoneText,
    };
    return (APPLE_LOCALES[language] ?? [language]).map((locale) => [locale, { ios }] as const);
  });
  return Object.fromEntries(entries);
}

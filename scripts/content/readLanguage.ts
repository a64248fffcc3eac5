import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Translation } from '../../src/domain/content';
import type { Language, MeaningLanguage } from '../../src/domain/languages';
import { PROJECT_DIRECTORY } from '../projectPaths';

export type Translations = Record<string, Translation>;

export type Glossary = { leftPattern?: string; rightPattern?: string };

/** A text that the app shows. `id` is its meaning id or its dotted message key in `file`. */
export type TextEntry = { file: string; id: string; text: string };

type MessageTree = { [key: string]: string | MessageTree };

export function getTranslationFile(language: Language): string {
  return `content/translations/${language}.json`;
}

export function getGlossaryFile(language: Language): string {
  return `content/glossary/${language}.json`;
}

/** A missing `file` reads as an empty object, so that the checks report each key that it lacks. */
function readJsonObject(file: string) {
  const filePath = path.join(PROJECT_DIRECTORY, file);
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {};
}

export function readTranslations(language: Language): Translations {
  return readJsonObject(getTranslationFile(language));
}

export function readGlossary(language: MeaningLanguage): Glossary {
  return readJsonObject(getGlossaryFile(language));
}

export function listTranslationEntries(
  translations: Translations,
  language: Language,
): TextEntry[] {
  const file = getTranslationFile(language);
  return Object.entries(translations).flatMap(([id, { text, note }]) => [
    { file, id, text },
    ...(note ? [{ file, id: `${id}.note`, text: note }] : []),
  ]);
}

function flattenMessages(tree: MessageTree, file: string, keyPrefix = ''): TextEntry[] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [{ file, id: keyPrefix + key, text: value }]
      : flattenMessages(value, file, `${keyPrefix}${key}.`),
  );
}

/** Reads the interface strings of `language`, from every file of its locale directory. */
export function readMessages(language: Language): TextEntry[] {
  const directory = `src/i18n/locales/${language}`;
  const directoryPath = path.join(PROJECT_DIRECTORY, directory);
  const fileNames = existsSync(directoryPath) ? readdirSync(directoryPath) : [];
  return fileNames
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => `${directory}/${fileName}`)
    .flatMap((file) => flattenMessages(readJsonObject(file), file));
}

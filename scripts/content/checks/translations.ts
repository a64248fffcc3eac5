import type { Meaning } from '../../../src/domain/content';
import type { MeaningLanguage } from '../../../src/domain/languages';
import {
  getGlossaryFile,
  getTranslationFile,
  type Glossary,
  type Translations,
} from '../readLanguage';
import { findDuplicates, normalizeText, type Fault } from './fault';
import { listSchemaIssues, TranslationSchema } from './schema';

const SIDES = ['left', 'right'] as const;

export type TranslationInput = {
  meanings: readonly Meaning[];
  translations: Translations;
  language: MeaningLanguage;
};

function listTranslated({ meanings, translations, language }: TranslationInput) {
  const file = getTranslationFile(language);
  return meanings.flatMap((meaning) => {
    const translation = translations[meaning.id];
    return translation ? [{ file, id: meaning.id, meaning, text: translation.text }] : [];
  });
}

function listParityFaults(meaning: Meaning | undefined, translations: Translations): string[] {
  if (!meaning) return ['unknown meaning id'];
  const translation = translations[meaning.id];
  if (!translation) return ['missing translation'];
  const messages = listSchemaIssues(TranslationSchema, translation);
  if (meaning.note && !translation.note) messages.push('missing note');
  if (!meaning.note && translation.note) messages.push('note has no English source');
  return messages;
}

export function checkTranslationParity(input: TranslationInput): Fault[] {
  const file = getTranslationFile(input.language);
  const meaningsById = new Map(input.meanings.map((meaning) => [meaning.id, meaning]));
  const ids = new Set([...meaningsById.keys(), ...Object.keys(input.translations)]);
  return [...ids].flatMap((id) =>
    listParityFaults(meaningsById.get(id), input.translations).map((message) => ({
      file,
      id,
      message,
    })),
  );
}

export function checkUniqueTranslations(input: TranslationInput): Fault[] {
  const entries = listTranslated(input).map(({ file, id, meaning, text }) => ({
    file,
    id,
    key: `${meaning.collectionId}:${normalizeText(text)}`,
  }));
  return findDuplicates(entries, 'text');
}

/** A text has a side word exactly when its meaning's `action` names that side. */
export function checkSideWords(input: TranslationInput, glossary: Glossary): Fault[] {
  return SIDES.flatMap((side) => {
    const patternKey = `${side}Pattern` as const;
    const patternSource = glossary[patternKey];
    if (!patternSource) {
      return [{ file: getGlossaryFile(input.language), id: patternKey, message: 'missing key' }];
    }
    const pattern = new RegExp(patternSource, 'iu');
    return listTranslated(input).flatMap(({ file, id, meaning: { action }, text }) => {
      const isExpected = action?.split('_').includes(side);
      if (action === null || isExpected === pattern.test(text)) return [];
      const message = `${isExpected ? 'missing' : 'unexpected'} word for "${side}" with action ${action}`;
      return [{ file, id, message }];
    });
  });
}

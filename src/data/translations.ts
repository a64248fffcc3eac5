import type { Translation } from '../domain/content';
import type { MeaningLanguage } from '../domain/languages';
import { TRANSLATION_LOADERS } from './translations.generated';

/** Evaluates the file of `language` on first use. */
export function getTranslation(meaningId: string, language: MeaningLanguage): Translation {
  const translation = TRANSLATION_LOADERS[language]()[meaningId];
  if (!translation) throw new Error(`No "${language}" translation for meaningId "${meaningId}"`);
  return translation;
}

import type { Voice } from '../../src/domain/clip';
import { getPlainText, type Phrase } from '../../src/domain/content';
import type { TestLanguage } from '../../src/domain/languages';
import { PHRASE_FIXES } from './phraseFixes';
import { replaceWords } from './replaceWords';
import { WORD_RESPELLINGS } from './respellings';

/** Returns the text that the synthesiser of `voice` receives for `phrase`. */
export function getSynthesisText(
  phrase: Phrase,
  language: TestLanguage,
  voice: Voice,
  fixes = PHRASE_FIXES[language][phrase.id] ?? [],
): string {
  let text = getPlainText(phrase, language).replaceAll('’', "'");
  for (const { search, replacement } of fixes.filter((fix) => (fix.voice ?? voice) === voice)) {
    if (!text.includes(search)) {
      throw new Error(`phraseFixes.ts: "${search}" is not in ${language} phrase ${phrase.id}.`);
    }
    text = text.replace(search, replacement);
  }
  return replaceWords(text, WORD_RESPELLINGS[language]);
}

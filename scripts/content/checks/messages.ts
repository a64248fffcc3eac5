import path from 'node:path';

import type { Language } from '../../../src/domain/languages';
import type { TextEntry } from '../readLanguage';
import type { Fault } from './fault';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count}}';
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);

export const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;

/** `text` is the English source of the message. */
type ExpectedMessage = TextEntry & { isCountOptional: boolean };

/** Lists the keys that `language` needs: English's, with one plural form per category. */
function listExpectedMessages(
  englishMessages: readonly TextEntry[],
  language: Language,
): ExpectedMessage[] {
  const pluralRules = new Intl.PluralRules(language);
  const sampleCategories = SAMPLE_COUNTS.map((count) => pluralRules.select(count));

  return englishMessages.flatMap(({ file: englishFile, id, text }) => {
    const file = `src/i18n/locales/${language}/${path.basename(englishFile)}`;
    const suffix = PLURAL_SUFFIX_PATTERN.exec(id)?.[1];
    if (!suffix) return [{ file, id, text, isCountOptional: false }];
    if (suffix !== 'other') return [];
    return pluralRules.resolvedOptions().pluralCategories.map((category) => ({
      file,
      id: id.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
      text,
      // Arabic "two" is only 2 and can be a word; Russian "one" is also 21 and needs the number.
      isCountOptional: sampleCategories.filter((sample) => sample === category).length === 1,
    }));
  });
}

function findEntry<Entry extends TextEntry>(
  entries: readonly Entry[],
  { file, id }: TextEntry,
): Entry | undefined {
  return entries.find((entry) => entry.id === id && entry.file === file);
}

function listPlaceholders(text: string): string[] {
  return [...new Set(text.match(PLACEHOLDER_PATTERN))];
}

function listMessageFaults(expected: ExpectedMessage, text: string | undefined): string[] {
  if (text === undefined) return ['missing key'];
  if (text.trim() === '') return ['empty text'];
  const expectedPlaceholders = listPlaceholders(expected.text);
  const placeholders = listPlaceholders(text);
  return [
    ...expectedPlaceholders
      .filter((placeholder) => !placeholders.includes(placeholder))
      .filter((placeholder) => placeholder !== COUNT_PLACEHOLDER || !expected.isCountOptional)
      .map((placeholder) => `missing placeholder ${placeholder}`),
    ...placeholders
      .filter((placeholder) => !expectedPlaceholders.includes(placeholder))
      .map((placeholder) => `unexpected placeholder ${placeholder}`),
  ];
}

/** Checks keys, plural forms and placeholders against English. */
export function checkMessageParity(
  englishMessages: readonly TextEntry[],
  messages: readonly TextEntry[],
  language: Language,
): Fault[] {
  const expectedMessages = listExpectedMessages(englishMessages, language);
  return [
    ...expectedMessages.flatMap((expected) =>
      listMessageFaults(expected, findEntry(messages, expected)?.text).map((message) => ({
        file: expected.file,
        id: expected.id,
        message,
      })),
    ),
    ...messages
      .filter((entry) => !findEntry(expectedMessages, entry))
      .map(({ file, id }) => ({ file, id, message: 'unexpected key' })),
  ];
}

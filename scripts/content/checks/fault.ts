import type { Meaning } from '../../../src/domain/content';

/** `id` is the meaning, phrase, choice group or message key in `file` that has the fault. */
export type Fault = { file: string; id: string; message: string };

export function getPhraseFile({ collectionId }: Pick<Meaning, 'collectionId'>): string {
  return `content/phrases/${collectionId}.json`;
}

export function formatFault({ file, id, message }: Fault): string {
  return `${file}: ${id}: ${message}`;
}

/** Reports each entry whose `key` an earlier entry has. `subject` names what the key is. */
export function findDuplicates(
  entries: readonly { file: string; id: string; key: string }[],
  subject: string,
): Fault[] {
  const firstEntries = new Map<string, { file: string; id: string }>();
  return entries.flatMap(({ file, id, key }) => {
    const first = firstEntries.get(key);
    if (first) return [{ file, id, message: `same ${subject} as ${first.id} in ${first.file}` }];
    firstEntries.set(key, { file, id });
    return [];
  });
}

/** Removes the case, punctuation and spacing that do not make two texts distinct. */
export function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[\p{P}\s]/gu, '');
}

import { formatFault, type Fault } from '../../scripts/content/checks/fault';
import type { Meaning } from '../../src/domain/content';

const MAXIMUM_REPORTED_FAULT_COUNT = 40;

export function createMeaning(id: string, overrides: Partial<Meaning> = {}): Meaning {
  return {
    id,
    collectionId: 'turns',
    kind: 'instruction',
    levels: ['G2', 'G'],
    isEssential: false,
    sortOrder: 1,
    sourceText: `Source of ${id}.`,
    note: null,
    action: null,
    choiceGroupId: 'group',
    illustrationId: id,
    phrases: [{ id: `${id}_1`, textEn: `Say [${id}].`, textFr: `Dites [${id}].` }],
    ...overrides,
  };
}

/** Formats `faults` for an assertion, truncated so that a missing file gives a readable failure. */
export function formatFaults(faults: readonly Fault[]): string[] {
  const lines = faults.slice(0, MAXIMUM_REPORTED_FAULT_COUNT).map(formatFault);
  const omittedCount = faults.length - lines.length;
  return omittedCount > 0 ? [...lines, `and ${omittedCount} more`] : lines;
}

export function createEntries(text: string) {
  return [{ file: 'texts.json', id: 'title', text }];
}

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { COLLECTION_IDS, type Meaning, type MeaningRecord } from '../../src/domain/content';
import { PROJECT_DIRECTORY } from '../projectPaths';

const PHRASE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content/phrases');

/** Reads the meanings of every collection from disk, in collection order. */
export function readMeanings(): Meaning[] {
  return COLLECTION_IDS.flatMap((collectionId) => {
    const filePath = path.join(PHRASE_DIRECTORY, `${collectionId}.json`);
    const records: MeaningRecord[] = JSON.parse(readFileSync(filePath, 'utf8'));
    return records.map((record) => ({ ...record, collectionId }));
  });
}

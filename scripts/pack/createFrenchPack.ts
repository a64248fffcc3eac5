import path from 'node:path';

import { CONTENT_VERSION, getAllPhraseIds } from '../../src/data/content';
import { createPack, type Pack } from './createPack';
import { readClips } from './readClips';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../packs/fr');

export function createFrenchPack(): Pack {
  return createPack(CONTENT_VERSION, readClips(SOURCE_DIRECTORY, getAllPhraseIds()));
}

import { CONTENT_VERSION, getAllPhraseIds } from '../../src/data/content';
import { AUDIO_DIRECTORIES } from '../audio/audioPaths';
import { createPack, type Pack } from './createPack';
import { readClips } from './readClips';

export function createFrenchPack(): Pack {
  return createPack(CONTENT_VERSION, readClips(AUDIO_DIRECTORIES.fr, getAllPhraseIds()));
}

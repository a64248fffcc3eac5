import path from 'node:path';

import type { TestLanguage } from '../../src/domain/languages';
import { CLIP_DIRECTORIES, PROJECT_DIRECTORY } from '../projectPaths';

export const AUDIO_DIRECTORIES: Record<TestLanguage, string> = {
  en: path.join(PROJECT_DIRECTORY, CLIP_DIRECTORIES.en),
  fr: path.join(PROJECT_DIRECTORY, CLIP_DIRECTORIES.fr),
};

export const CLIP_MAP_PATH = path.join(AUDIO_DIRECTORIES.en, 'clips.generated.ts');

export const HASH_DIRECTORY = path.join(__dirname, 'hashes');

export const MEASUREMENT_CACHE_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/.cache/clearturn/clipMeasurements.json',
);

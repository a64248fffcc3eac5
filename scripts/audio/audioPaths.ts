import path from 'node:path';

import type { TestLanguage } from '../../src/domain/languages';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const AUDIO_DIRECTORIES: Record<TestLanguage, string> = {
  en: path.join(PROJECT_DIRECTORY, 'assets/audio'),
  fr: path.join(PROJECT_DIRECTORY, 'packs/fr'),
};

export const CLIP_MAP_PATH = path.join(AUDIO_DIRECTORIES.en, 'clips.generated.ts');

export const HASH_DIRECTORY = path.join(__dirname, 'hashes');

export const MEASUREMENT_CACHE_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/.cache/clearturn/clipMeasurements.json',
);

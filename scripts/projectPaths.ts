import path from 'node:path';

import type { TestLanguage } from '../src/domain/languages';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Relative to `PROJECT_DIRECTORY`. */
export const CLIP_DIRECTORIES: Record<TestLanguage, string> = {
  en: 'assets/audio',
  fr: 'packs/fr',
};

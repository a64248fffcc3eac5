import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getPhraseClipPaths } from '../../src/domain/clip';
import type { ClipFile } from './createPack';

/** Reads the four clips of each phrase. Other files in `sourceDirectory` are ignored. */
export function readClips(sourceDirectory: string, phraseIds: readonly string[]): ClipFile[] {
  return phraseIds.flatMap(getPhraseClipPaths).map((clipPath) => {
    const filePath = path.join(sourceDirectory, clipPath);
    const bytes = existsSync(filePath) ? readFileSync(filePath) : null;
    if (!bytes?.length)
      throw new Error(`${filePath} is missing or empty. Run npm run audio:build.`);
    return { path: clipPath, bytes };
  });
}

import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectPaths';
import { runScript } from '../runScript';
import { createFrenchPack } from './createFrenchPack';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/pack');

function buildPack(): void {
  const { manifest, files } = createFrenchPack();
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, bytes] of files)
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), bytes);
  console.log(
    `Wrote version ${manifest.version} to ${OUTPUT_DIRECTORY}: ` +
      `${manifest.parts.length} parts, ${manifest.sizeBytes} bytes.`,
  );
}

void runScript(buildPack);

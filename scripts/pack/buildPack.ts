import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createFrenchPack } from './createFrenchPack';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dist/pack');

try {
  const { manifest, files } = createFrenchPack();
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, bytes] of files)
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), bytes);
  console.log(
    `Wrote version ${manifest.version} to ${OUTPUT_DIRECTORY}: ` +
      `${manifest.parts.length} parts, ${manifest.sizeBytes} bytes.`,
  );
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

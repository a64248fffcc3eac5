import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import subsetFont from 'subset-font';

import { LANGUAGE_DETAILS, type Language } from '../../src/domain/languages';
import { getTypeface } from '../../src/theme/typefaces';
import { extractFace } from './extractFace';
import { FONT_STYLES, getFontPath, SUBSET_LANGUAGES, type FontStyle } from './fontFiles';
import { COMMON_CHARACTERS, listLanguageTexts } from './shownTexts';

const DEBIAN_FONT_DIRECTORY = '/usr/share/fonts/opentype/noto';

// The name records that hold the licence text and its URL.
const LICENSE_NAME_IDS = [13, 14];

function readCollection(sourceDirectory: string, style: FontStyle): Buffer {
  const filePath = path.join(sourceDirectory, `NotoSansCJK-${style}.ttc`);
  if (!existsSync(filePath)) {
    throw new Error(`${filePath} is missing. Install fonts-noto-cjk or pass --source-directory.`);
  }
  return readFileSync(filePath);
}

function getSubsetText(language: Language): string {
  return [
    ...[COMMON_CHARACTERS, ...listLanguageTexts(language)].map(({ text }) => text),
    ...Object.values(LANGUAGE_DETAILS).map(({ nativeName }) => nativeName),
  ].join('');
}

async function buildFonts(): Promise<void> {
  const { values } = parseArgs({
    options: { 'source-directory': { type: 'string', default: DEBIAN_FONT_DIRECTORY } },
  });
  for (const style of FONT_STYLES) {
    const collection = readCollection(values['source-directory'], style);
    for (const language of SUBSET_LANGUAGES) {
      const face = extractFace(collection, `${getTypeface(language)}-${style}`);
      const subset = await subsetFont(face, getSubsetText(language), {
        targetFormat: 'sfnt',
        preserveNameIds: LICENSE_NAME_IDS,
        // The closure would retain vertical forms and the glyphs of the other regions.
        noLayoutClosure: true,
      });
      const outputPath = getFontPath(language, style);
      writeFileSync(outputPath, subset);
      console.log(`${path.basename(outputPath)}: ${Math.round(subset.length / 1024)} KiB`);
    }
  }
}

buildFonts().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

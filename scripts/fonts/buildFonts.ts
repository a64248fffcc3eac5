import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import subsetFont from 'subset-font';

import { LANGUAGE_DETAILS, type Language } from '../../src/domain/languages';
import { getTypeface } from '../../src/theme/typefaces';
import { runScript } from '../runScript';
import { createArabicFont } from './arabicFont';
import { extractFace } from './extractFace';
import {
  FONT_STYLES,
  getFontPath,
  LICENSE_NAME_IDS,
  SUBSET_LANGUAGES,
  type FontStyle,
} from './fontFiles';
import { COMMON_CHARACTERS, listLanguageTexts } from './shownTexts';

const DEBIAN_FONT_DIRECTORY = '/usr/share/fonts/opentype/noto';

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

function writeFont(outputPath: string, font: Buffer): void {
  writeFileSync(outputPath, font);
  console.log(`${path.basename(outputPath)}: ${Math.round(font.length / 1024)} KiB`);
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
      writeFont(getFontPath(language, style), subset);
    }
    writeFont(getFontPath('ar', style), await createArabicFont(style));
  }
}

void runScript(buildFonts);

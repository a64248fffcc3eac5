import { readFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import { getPackageFontPath, LICENSE_NAME_IDS, type FontStyle } from './fontFiles';
import { COMMON_CHARACTERS } from './shownTexts';

// In font units. The original 1374 and -738 reserve space for stacked vowel marks, and iOS keeps
// the whole descent in every line.
const ASCENT = 1200;
const DESCENT = -470;

// The byte offsets of the ascent fields; each descent field follows its ascent.
const HHEA_ASCENT_OFFSET = 4;
const OS2_TYPO_ASCENT_OFFSET = 68;

// The whole Unicode block, since the search field takes any text.
const ARABIC_BLOCK = String.fromCharCode(
  ...Array.from({ length: 256 }, (_, index) => 0x600 + index),
);
const FORMAT_CHARACTERS = '\u200C\u200D\u200E\u200F';

function writeVerticalMetrics(font: Buffer, tableTag: string, ascentOffset: number): void {
  const tableOffset = font.readUInt32BE(font.indexOf(tableTag) + 8);
  font.writeInt16BE(ASCENT, tableOffset + ascentOffset);
  font.writeInt16BE(DESCENT, tableOffset + ascentOffset + 2);
}

/** Returns a subset of Noto Sans Arabic with vertical metrics that suit interface text. */
export function createArabicFont(style: FontStyle): Promise<Buffer> {
  const font = readFileSync(getPackageFontPath('ar', style));
  writeVerticalMetrics(font, 'hhea', HHEA_ASCENT_OFFSET);
  writeVerticalMetrics(font, 'OS/2', OS2_TYPO_ASCENT_OFFSET);
  // Subsetting also recomputes the table checksums.
  return subsetFont(font, ARABIC_BLOCK + FORMAT_CHARACTERS + COMMON_CHARACTERS.text, {
    targetFormat: 'sfnt',
    preserveNameIds: LICENSE_NAME_IDS,
  });
}

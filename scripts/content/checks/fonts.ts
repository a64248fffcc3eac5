import type { Font } from 'fontkit';

import type { TextEntry } from '../readLanguage';
import type { Fault } from './fault';

// Joiners, direction marks and line breaks are never drawn.
const VISIBLE_CHARACTER_PATTERN = /[^\p{Default_Ignorable_Code_Point}\n]/gu;

function formatCharacter(character: string): string {
  const hexCode = character.codePointAt(0)!.toString(16).toUpperCase().padStart(4, '0');
  return `${character} (U+${hexCode})`;
}

export function checkGlyphs(entries: readonly TextEntry[], font: Font): Fault[] {
  return entries.flatMap(({ file, id, text }) => {
    const missingCharacters = [...new Set(text.match(VISIBLE_CHARACTER_PATTERN))]
      .filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)!))
      .map(formatCharacter);
    const message = `${font.postscriptName} has no glyph for ${missingCharacters.join(', ')}`;
    return missingCharacters.length > 0 ? [{ file, id, message }] : [];
  });
}

/**
 * Returns the smallest line height, in em, that contains the shaped `word`. Android centres the
 * font's ascent and descent in the line. iOS does too, except that it takes any deficit from the
 * ascent alone.
 */
function measureLineHeight(word: string, font: Font): number {
  const { maxY, minY } = font.layout(word).bbox;
  const { ascent, descent, unitsPerEm } = font;
  const center = (ascent + descent) / 2;
  const centeredHeight = 2 * Math.max(maxY - center, center - minY);
  return Math.max(centeredHeight, maxY - descent) / unitsPerEm;
}

/** Reports each distinct word that a line of `lineHeight` em would clip. */
export function checkClipping(
  entries: readonly TextEntry[],
  font: Font,
  lineHeight: number,
): Fault[] {
  const entriesByWord = new Map(
    entries.flatMap((entry) => entry.text.split(/\s+/).map((word) => [word, entry] as const)),
  );
  return [...entriesByWord].flatMap(([word, { file, id }]) => {
    const requiredHeight = measureLineHeight(word, font);
    const message = `"${word}" needs a line height of ${requiredHeight.toFixed(3)} em in ${font.postscriptName}, above ${lineHeight}`;
    return requiredHeight > lineHeight ? [{ file, id, message }] : [];
  });
}

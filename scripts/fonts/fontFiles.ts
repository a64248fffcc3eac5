import { readFileSync } from 'node:fs';
import path from 'node:path';

import { create, type Font } from 'fontkit';

import type { Language } from '../../src/domain/languages';
import { getTypeface } from '../../src/theme/typefaces';
import { PROJECT_DIRECTORY } from '../projectPaths';

export const SUBSET_LANGUAGES: readonly Language[] = ['zh', 'yue', 'ko'];

export const FONT_STYLES = ['Regular', 'Bold'] as const;
export type FontStyle = (typeof FONT_STYLES)[number];

// The name records that hold the licence text and its URL.
export const LICENSE_NAME_IDS = [13, 14];

const WEIGHT_SUFFIXES = { Regular: '400Regular', Bold: '700Bold' } as const;

/** Returns the path of the font of `language` in its @expo-google-fonts package. */
export function getPackageFontPath(language: Language, style: FontStyle): string {
  const typeface = getTypeface(language);
  const suffix = WEIGHT_SUFFIXES[style];
  const packageName = typeface.replace(/\B[A-Z]/g, '-$&').toLowerCase();
  return require.resolve(`@expo-google-fonts/${packageName}/${suffix}/${typeface}_${suffix}.ttf`);
}

/** Returns the path of the file that the app ships for `language` in `style`. */
export function getFontPath(language: Language, style: FontStyle): string {
  const typeface = getTypeface(language);
  const stem = path.join(
    PROJECT_DIRECTORY,
    'assets/fonts',
    `${typeface}_${WEIGHT_SUFFIXES[style]}`,
  );
  if (SUBSET_LANGUAGES.includes(language)) return `${stem}.otf`;
  return typeface === 'NotoSansArabic' ? `${stem}.ttf` : getPackageFontPath(language, style);
}

export function openFont(language: Language, style: FontStyle): Font {
  const fontPath = getFontPath(language, style);
  const font = create(readFileSync(fontPath));
  if ('fonts' in font) throw new Error(`${fontPath} is a collection, expected a single font.`);
  return font;
}

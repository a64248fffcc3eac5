import { readFileSync } from 'node:fs';
import path from 'node:path';

import { create, type Font } from 'fontkit';

import type { Language } from '../../src/domain/languages';
import { getTypeface } from '../../src/theme/typefaces';
import { PROJECT_DIRECTORY } from '../content/readLanguage';

export const SUBSET_LANGUAGES: readonly Language[] = ['zh', 'yue', 'ko'];

export const FONT_STYLES = ['Regular', 'Bold'] as const;
export type FontStyle = (typeof FONT_STYLES)[number];

/** Returns the path of the file that the app ships for `language` in `style`. */
export function getFontPath(language: Language, style: FontStyle): string {
  const typeface = getTypeface(language);
  const weightSuffix = style === 'Regular' ? '400Regular' : '700Bold';
  const fontFamily = `${typeface}_${weightSuffix}`;
  if (SUBSET_LANGUAGES.includes(language)) {
    return path.join(PROJECT_DIRECTORY, 'assets/fonts', `${fontFamily}.otf`);
  }
  const packageName = typeface.replace(/\B[A-Z]/g, '-$&').toLowerCase();
  return require.resolve(`@expo-google-fonts/${packageName}/${weightSuffix}/${fontFamily}.ttf`);
}

export function openFont(language: Language, style: FontStyle): Font {
  const fontPath = getFontPath(language, style);
  const font = create(readFileSync(fontPath));
  if ('fonts' in font) throw new Error(`${fontPath} is a collection, expected a single font.`);
  return font;
}

/**
 * The Node build of fontkit needs import.meta, which Jest lacks; its portable build does not.
 * @jest-environment-options {"customExportConditions": ["default"]}
 */
import { readFileSync } from 'node:fs';

import { getPhraseFile } from '../../scripts/content/checks/fault';
import { checkClipping, checkGlyphs } from '../../scripts/content/checks/fonts';
import { readMeanings } from '../../scripts/content/readMeanings';
import {
  FONT_STYLES,
  getFontPath,
  openFont,
  SUBSET_LANGUAGES,
} from '../../scripts/fonts/fontFiles';
import { COMMON_CHARACTERS, listLanguageTexts } from '../../scripts/fonts/shownTexts';
import { INTERFACE_LANGUAGES } from '../../src/domain/languages';
import { getMinimumLineHeight, getTypeface } from '../../src/theme/typefaces';
import { formatFaults } from './fixtures';

// Shaping is slow, so this measures the bold font only, whose strokes extend furthest.
test.each(INTERFACE_LANGUAGES)('no %s word is clipped at the minimum line height', (language) => {
  const font = openFont(language, 'Bold');

  const faults = checkClipping(listLanguageTexts(language), font, getMinimumLineHeight(language));

  expect(formatFaults(faults)).toEqual([]);
});

describe.each(FONT_STYLES)('%s', (style) => {
  test.each(INTERFACE_LANGUAGES)('the %s font has a glyph for every character', (language) => {
    const entries = [...listLanguageTexts(language), COMMON_CHARACTERS];

    expect(formatFaults(checkGlyphs(entries, openFont(language, style)))).toEqual([]);
  });

  test('Inter has a glyph for every character of the phrases', () => {
    const entries = readMeanings().flatMap((meaning) =>
      meaning.phrases.map(({ id, textEn, textFr }) => ({
        file: getPhraseFile(meaning),
        id,
        text: textEn + textFr,
      })),
    );

    expect(formatFaults(checkGlyphs(entries, openFont('en', style)))).toEqual([]);
  });

  test.each(SUBSET_LANGUAGES)(
    'the %s subset is OpenType with its own PostScript name',
    (language) => {
      const postScriptName = `${getTypeface(language)}-${style}`;
      const contents = readFileSync(getFontPath(language, style), 'latin1');

      expect(contents.slice(0, 4)).toBe('OTTO');
      expect(openFont(language, style).postscriptName).toBe(postScriptName);
      // The name table is UTF-16, so the first ASCII name is that of the CFF table.
      expect(/NotoSansCJK\w+-(Regular|Bold)/.exec(contents)?.[0]).toBe(postScriptName);
    },
  );
});

/**
 * The Node build of fontkit needs import.meta, which Jest lacks; its portable build does not.
 * @jest-environment-options {"customExportConditions": ["default"]}
 */
import { checkClipping, checkGlyphs } from '../../scripts/content/checks/fonts';
import { openFont } from '../../scripts/fonts/fontFiles';
import { createEntries, formatFaults } from './fixtures';

const inter = openFont('en', 'Regular');

test('reports a character that the font lacks', () => {
  expect(formatFaults(checkGlyphs(createEntries('G2 左'), inter))).toEqual([
    'texts.json: title: Inter-Regular has no glyph for 左 (U+5DE6)',
  ]);
});

test('needs no glyph for a direction mark or a line break', () => {
  expect(checkGlyphs(createEntries('\u200FG2\n401'), inter)).toEqual([]);
});

test('reports a word that is taller than the line', () => {
  expect(formatFaults(checkClipping(createEntries('Ẩn menu'), inter, 1.2))).toEqual([
    expect.stringContaining('texts.json: title: "Ẩn" needs a line height of 1.48'),
  ]);
});

test('reports a word that only iOS clips, where the font has a deep descent', () => {
  expect(checkClipping(createEntries('عموماً'), openFont('ur', 'Regular'), 1.5)).toHaveLength(1);
});

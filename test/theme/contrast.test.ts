import { hex as getContrastRatio } from 'wcag-contrast';

import { darkTheme, lightTheme, palette } from '../../src/theme/tokens';

const ACCENTS = ['primary', 'success', 'warning', 'error', 'test'];
const WCAG_AA_RATIO = 4.5;

function listTextColorPairs(theme) {
  const surfaces = [theme.background, theme.card, theme.surface];
  const tints = ACCENTS.map((accent) => theme[accent].tint);
  return [
    ...[...surfaces, ...tints, theme.track].flatMap((background) => [
      [theme.text, background],
      [theme.secondaryText, background],
    ]),
    ...ACCENTS.flatMap((accent) => [
      ...[...surfaces, theme[accent].tint].map((background) => [theme[accent].text, background]),
      [palette.white, theme[accent].solid],
    ]),
    [theme.keywordText, theme.keywordBackground],
    [palette.white, palette.brandBlue],
    [palette.white, palette.road],
  ];
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('every text colour of the %s theme meets WCAG AA', (_name, theme) => {
  const failingPairs = listTextColorPairs(theme).filter(
    ([text, background]) => getContrastRatio(text, background) < WCAG_AA_RATIO,
  );
  expect(failingPairs).toEqual([]);
});

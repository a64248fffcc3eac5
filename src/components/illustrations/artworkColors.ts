import { darkTheme, lightTheme, palette } from '../../theme/tokens';

/** The palette plus the materials and shades of drawn objects, which are the same in both themes. */
export const colors = {
  ...palette,
  red: lightTheme.error.fill,
  green: lightTheme.success.fill,
  amber: lightTheme.warning.fill,
  purple: lightTheme.test.fill,
  lightBlue: darkTheme.primary.text,
  paleYellow: lightTheme.keywordBackground,
  tire: '#222C42',
  slate: '#5D6C8A',
  concrete: '#C9D3E3',
  paleConcrete: '#E4EAF4',
  glass: '#CFE5FF',
  sky: '#6FB0FF',
  skyline: '#8FB4E8',
  lawn: '#93D19F',
  foliage: '#3DA568',
  lightFoliage: '#62BF83',
  darkFoliage: '#25845A',
  autumnFoliage: '#F29A3E',
  wood: '#8A5F45',
  brick: '#DB7C62',
  sandstone: '#F6E3C1',
} as const;

export type Accent = 'primary' | 'success' | 'warning' | 'error' | 'test';

type AccentColors = {
  /** Bars, rings and borders. */
  fill: string;
  /** Background under white text. */
  solid: string;
  tint: string;
  /** Text and icons on `tint`, `card` or `background`. */
  text: string;
};

export type Theme = Record<Accent, AccentColors> & {
  isDark: boolean;
  background: string;
  card: string;
  surface: string;
  track: string;
  border: string;
  text: string;
  secondaryText: string;
  keywordBackground: string;
  keywordText: string;
  scrim: string;
};

export const lightTheme: Theme = {
  isDark: false,
  background: '#FFFFFF',
  card: '#FFFFFF',
  surface: '#F7F9FC',
  track: '#EAEEF5',
  border: '#E0E5ED',
  text: '#16181D',
  secondaryText: '#5B6472',
  keywordBackground: '#FFE9A8',
  keywordText: '#16181D',
  scrim: 'rgba(15, 27, 51, 0.55)',
  primary: { fill: '#1F6FEB', solid: '#1F6FEB', tint: '#EDF3FE', text: '#1558C4' },
  success: { fill: '#1FA463', solid: '#137A47', tint: '#E8F6EF', text: '#137A47' },
  warning: { fill: '#D98E00', solid: '#8F5D00', tint: '#FDF6E7', text: '#8F5D00' },
  error: { fill: '#E23B3B', solid: '#C22626', tint: '#FDECEC', text: '#C22626' },
  test: { fill: '#7C3AED', solid: '#6427CF', tint: '#F3EDFE', text: '#6427CF' },
};

export const darkTheme: Theme = {
  isDark: true,
  background: '#0F1B33',
  card: '#182642',
  surface: '#182642',
  track: '#2A3A5C',
  border: '#2A3A5C',
  text: '#F4F7FC',
  secondaryText: '#A9B6CE',
  keywordBackground: '#4A3F1C',
  keywordText: '#FFE9A8',
  scrim: 'rgba(3, 7, 16, 0.72)',
  primary: { fill: '#4C92FF', solid: '#1F6FEB', tint: '#1A3158', text: '#8DB9FF' },
  success: { fill: '#35C77B', solid: '#137A47', tint: '#153A3A', text: '#6FDDA4' },
  warning: { fill: '#FFC93C', solid: '#8F5D00', tint: '#35312A', text: '#FFD166' },
  error: { fill: '#F0625F', solid: '#C22626', tint: '#3E2338', text: '#FF9F9C' },
  test: { fill: '#A47BFA', solid: '#6427CF', tint: '#2B2760', text: '#C7ADFF' },
};

/** Colours that are the same in both themes: the brand and the pictures. */
export const palette = {
  white: '#FFFFFF',
  brandBlue: '#1F6FEB',
  brandBlueDark: '#164CB0',
  asphalt: '#0F1B33',
  laneYellow: '#FFC93C',
  road: '#39455C',
  grass: '#D9EDDD',
  learnerCar: '#2F7DF6',
  otherCar: '#8B96AB',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 10, md: 14, lg: 20, full: 999 } as const;

export const fontSize = {
  caption: 12,
  small: 14,
  body: 16,
  heading: 19,
  title: 28,
  display: 48,
} as const;

export const minimumHeight = { touchTarget: 48, button: 52, optionRow: 64 } as const;

export const durationMs = { normal: 260 } as const;

export const cardShadow = '0 1px 2px rgba(16, 24, 40, 0.06)';

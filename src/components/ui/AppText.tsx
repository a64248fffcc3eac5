// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- the one wrapper of Text
import { Text, type TextProps } from 'react-native';

import { getDirection, type Language } from '../../domain/languages';
import { useInterfaceLanguage } from '../../i18n/LanguageContext';
import { createCachedStyle } from '../../theme/createCachedStyle';
import { getFontFamily, getFontSize, getLineHeight, type FontWeight } from '../../theme/fonts';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { fontSize, palette, type Accent, type Theme } from '../../theme/tokens';

type TextVariant = keyof typeof fontSize;
export type TextColor = Accent | 'default' | 'secondary' | 'white' | 'asphalt';

type Props = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: TextColor;
  align?: 'start' | 'center' | 'end';
  /** The language of the text; the interface language when omitted. */
  language?: Language;
};

const VARIANTS: Record<TextVariant, { weight: FontWeight; maxScale: number }> = {
  caption: { weight: 'regular', maxScale: 2 },
  small: { weight: 'regular', maxScale: 2 },
  body: { weight: 'regular', maxScale: 2 },
  heading: { weight: 'bold', maxScale: 2 },
  title: { weight: 'extrabold', maxScale: 1.5 },
  display: { weight: 'extrabold', maxScale: 1.2 },
};

// React Native swaps left and right under a right-to-left layout.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

const RIGHT_TO_LEFT_MARK = '\u200F';

export function getTextColor(theme: Theme, color: TextColor): string {
  if (color === 'default') return theme.text;
  if (color === 'secondary') return theme.secondaryText;
  if (color === 'white' || color === 'asphalt') return palette[color];
  return theme[color].text;
}

const getTextStyle = createCachedStyle(
  (language: Language, variant: TextVariant, weight: FontWeight, color: string) => {
    const size = getFontSize(language, fontSize[variant]);
    return {
      color,
      fontFamily: getFontFamily(language, weight),
      fontSize: size,
      lineHeight: getLineHeight(language, size),
      writingDirection: getDirection(language),
    };
  },
);

export function AppText({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'default',
  align = 'start',
  language,
  style,
  children,
  ...textProps
}: Props) {
  const theme = useTheme();
  const interfaceLanguage = useInterfaceLanguage();
  const textLanguage = language ?? interfaceLanguage;
  const textStyle = getTextStyle(textLanguage, variant, weight, getTextColor(theme, color));
  // Android takes a paragraph's direction from its first letter, which can be the G of "G2".
  const needsDirectionMark =
    getDirection(textLanguage) === 'rtl' &&
    typeof children === 'string' &&
    /^[^\u0600-\u06FF]*[a-z]/i.test(children);

  return (
    <Text
      accessibilityLanguage={textLanguage}
      lineBreakStrategyIOS={textLanguage === 'ko' ? 'hangul-word' : undefined}
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      style={[textStyle, { textAlign: TEXT_ALIGNMENTS[align] }, style]}
      {...textProps}
    >
      {needsDirectionMark ? RIGHT_TO_LEFT_MARK + children : children}
    </Text>
  );
}

/** Highlights a run of text inside an AppText. */
export function Highlight({ children }: { children: string }) {
  return <Text style={useStyles().highlight}>{children}</Text>;
}

const useStyles = createThemedStyles((theme) => ({
  highlight: {
    backgroundColor: theme.keywordBackground,
    color: theme.keywordText,
    borderRadius: 4,
  },
}));

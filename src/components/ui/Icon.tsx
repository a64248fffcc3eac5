import CODE_POINTS from 'lucide-static/font/codepoints.json';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- a glyph, not readable text
import { StyleSheet, Text, View } from 'react-native';

import { getDirection } from '../../domain/languages';
import { useInterfaceLanguage } from '../../i18n/LanguageContext';
import { createCachedStyle } from '../../theme/createCachedStyle';
import { ICON_FONT_FAMILY } from '../../theme/fonts';
import { useTheme } from '../../theme/ThemeContext';
import { getTextColor, type TextColor } from './AppText';
import { isSvgIconName, SvgIcon, type SvgIconName } from './SvgIcon';

export type IconName = keyof typeof CODE_POINTS | SvgIconName;

type Props = {
  icon: IconName;
  size?: number;
  color?: TextColor;
  /** Flips the icon in a right-to-left interface. Only for navigation arrows, never road arrows. */
  isDirectional?: boolean;
};

const getGlyphStyle = createCachedStyle((size: number, color: string) => ({
  width: size,
  height: size,
  flexShrink: 0,
  color,
  fontFamily: ICON_FONT_FAMILY,
  fontSize: size,
  lineHeight: size,
  includeFontPadding: false,
}));

/** A Lucide icon, from its font where possible: an SVG takes a view for each of its strokes. */
export function Icon({ icon, size = 20, color = 'default', isDirectional }: Props) {
  const tint = getTextColor(useTheme(), color);
  const isRightToLeft = getDirection(useInterfaceLanguage()) === 'rtl';
  const shape = isSvgIconName(icon) ? (
    <SvgIcon icon={icon} size={size} color={tint} />
  ) : (
    <Text aria-hidden allowFontScaling={false} style={getGlyphStyle(size, tint)}>
      {String.fromCodePoint(CODE_POINTS[icon])}
    </Text>
  );
  return isDirectional && isRightToLeft ? <View style={styles.flipped}>{shape}</View> : shape;
}

const styles = StyleSheet.create({
  flipped: { transform: [{ scaleX: -1 }] },
});

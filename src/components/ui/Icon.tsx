import CODE_POINTS from 'lucide-static/font/codepoints.json';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- a glyph, not readable text
import { StyleSheet, Text } from 'react-native';

import { getDirection } from '../../domain/languages';
import { useInterfaceLanguage } from '../../i18n/LanguageContext';
import { ICON_FONT_FAMILY } from '../../theme/fonts';
import { useTheme } from '../../theme/ThemeContext';
import { getTextColor, type TextColor } from './AppText';
import { isPathIconName, PathIcon, type PathIconName } from './PathIcon';

export type IconName = keyof typeof CODE_POINTS | PathIconName;

type Props = {
  icon: IconName;
  size?: number;
  color?: TextColor;
  /** Flips the icon in a right-to-left interface. Only for navigation arrows, never road arrows. */
  isDirectional?: boolean;
};

/** A Lucide icon, from its font where possible: an SVG takes a view for each of its strokes. */
export function Icon({ icon, size = 20, color = 'default', isDirectional }: Props) {
  const tint = getTextColor(useTheme(), color);
  const isRightToLeft = getDirection(useInterfaceLanguage()) === 'rtl';
  if (isPathIconName(icon)) return <PathIcon icon={icon} size={size} color={tint} />;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        { color: tint, fontSize: size, lineHeight: size },
        isDirectional && isRightToLeft && styles.flipped,
      ]}
    >
      {String.fromCodePoint(CODE_POINTS[icon])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { flexShrink: 0, fontFamily: ICON_FONT_FAMILY, includeFontPadding: false },
  flipped: { transform: [{ scaleX: -1 }] },
});

import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDirection } from '../../domain/languages';
import { useInterfaceLanguage } from '../../i18n/LanguageContext';
import { useTheme } from '../../theme/ThemeContext';
import { getTextColor, type TextColor } from './AppText';

type Props = {
  icon: LucideIcon;
  size?: number;
  color?: TextColor;
  /** Flips the icon in a right-to-left interface. Only for navigation arrows, never road arrows. */
  isDirectional?: boolean;
  isFilled?: boolean;
  /** The fill while `isFilled`; the stroke colour when omitted. */
  fillColor?: string;
};

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'default',
  isDirectional,
  isFilled,
  fillColor,
}: Props) {
  const tint = getTextColor(useTheme(), color);
  const isRightToLeft = getDirection(useInterfaceLanguage()) === 'rtl';
  const fill = isFilled ? (fillColor ?? tint) : 'none';
  const glyph = <Glyph size={size} color={tint} fill={fill} style={styles.glyph} />;
  return isDirectional && isRightToLeft ? <View style={styles.flipped}>{glyph}</View> : glyph;
});

const styles = StyleSheet.create({
  glyph: { flexShrink: 0 },
  flipped: { transform: [{ scaleX: -1 }] },
});

import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Headphones from 'lucide-react-native/icons/headphones';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Square from 'lucide-react-native/icons/square';
import Star from 'lucide-react-native/icons/star';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { palette } from '../../theme/tokens';

const SHAPES = {
  // Navigation, verdicts and errors must stay legible when the icon font fails to load.
  'book-open': BookOpen,
  check: Check,
  'chevron-left': ChevronLeft,
  'circle-alert': CircleAlert,
  headphones: Headphones,
  house: House,
  settings: Settings,
  'trending-up': TrendingUp,
  x: X,
  // The icon font has no filled shapes.
  'square-filled': Square,
  'star-filled': Star,
};

export type SvgIconName = keyof typeof SHAPES;

const FILL_COLORS: Partial<Record<SvgIconName, string>> = {
  'square-filled': palette.white,
  'star-filled': palette.laneYellow,
};

export function isSvgIconName(name: string): name is SvgIconName {
  return name in SHAPES;
}

type Props = { icon: SvgIconName; size: number; color: string };

export const SvgIcon = memo(function SvgIcon({ icon, size, color }: Props) {
  const Shape = SHAPES[icon];
  return <Shape size={size} color={color} fill={FILL_COLORS[icon] ?? 'none'} style={styles.icon} />;
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});

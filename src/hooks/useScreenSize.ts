import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.4;

/** True on a short phone, where pictures shrink so that the choices stay in view. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}

/** True when the system text size is so large that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

import type { ReactNode, Ref } from 'react';
import {
  AccessibilityInfo,
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** In react-native-web, Text and TextInput are `forwardRef` components. */
type TextComponent = { render(props: TextProps, ref: Ref<unknown>): ReactNode };

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (fontSize === undefined || props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Stands in for the system text size, which react-native-web fixes at 1. It must run before the
 * first render, so a new `fontScale` needs a reload.
 */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  const scaleDimensions = (name: 'window' | 'screen') =>
    Object.assign(getDimensions(name), { fontScale });
  Dimensions.get = scaleDimensions;
  // A resize replaces the dimensions object; this listener runs before those of the hooks.
  Dimensions.addEventListener('change', () => scaleDimensions('window'));

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}

/** react-native-web discards announcements. Each becomes a performance mark, for the tests. */
export function recordAnnouncements(): void {
  AccessibilityInfo.announceForAccessibility = (message) =>
    performance.mark('announcement', { detail: message });
}

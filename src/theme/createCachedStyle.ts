import memoize from 'lodash/memoize';
import { StyleSheet, type TextStyle } from 'react-native';

/** Returns a getter that builds the style for each distinct list of `parameters` only once. */
export function createCachedStyle<Parameters extends (string | number)[]>(
  buildStyle: (...parameters: Parameters) => TextStyle,
): (...parameters: Parameters) => TextStyle {
  return memoize(
    (...parameters: Parameters) => StyleSheet.create({ style: buildStyle(...parameters) }).style,
    (...parameters) => parameters.join(),
  );
}

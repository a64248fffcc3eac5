import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

const VIEW_WIDTH = 360;
const VIEW_HEIGHT = 420;

type Props = {
  /** How many times wider and taller than the view the drawn area is. */
  overscan?: number;
  children: ReactNode;
};

/** Covers its parent, cropping equally on opposite sides so that the origin stays at the centre. */
export function SceneryLayer({ overscan = 1, children }: Props) {
  const width = VIEW_WIDTH * overscan;
  const height = VIEW_HEIGHT * overscan;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

import type { PropsWithChildren } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import { colors } from '../colors';
import { CANVAS_HEIGHT, CANVAS_WIDTH, type Placement, type Point, type Side } from '../geometry';
import symbolPaths from '../symbolPaths.json';

export type SymbolName = keyof typeof symbolPaths;

const SYMBOL_SIZE = 24;
const INTER_CAP_HEIGHT = 0.727;

/** Positions children that are drawn around the origin. */
export function Placed({ x, y, angle = 0, scale = 1, children }: PropsWithChildren<Placement>) {
  return <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>{children}</G>;
}

/** Shows children that are drawn for the right side on `side`. Keep text outside it. */
export function Mirrored({ side, children }: PropsWithChildren<{ side: Side }>) {
  if (side === 'right') return <>{children}</>;
  return <G transform={`translate(${CANVAS_WIDTH} 0) scale(-1 1)`}>{children}</G>;
}

/** Extends past the canvas, so that antialiasing lets no lower layer show at the edges. */
export function Backdrop({ color, children }: PropsWithChildren<{ color: string }>) {
  return (
    <>
      <Rect x={-1} y={-1} width={CANVAS_WIDTH + 2} height={CANVAS_HEIGHT + 2} fill={color} />
      {children}
    </>
  );
}

type StrokeProps = {
  d: string;
  color?: string;
  width?: number;
  dash?: string;
  opacity?: number;
  cap?: 'round' | 'butt';
};

export function Stroke({ d, color = colors.white, width = 2, dash, opacity, cap }: StrokeProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dash}
      strokeLinecap={cap ?? (dash ? 'butt' : 'round')}
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}

type BoxProps = Partial<Point> & {
  width: number;
  height: number;
  color: string;
  radius?: number;
  outline?: string;
};

/** A rounded rectangle centred on `x`, `y`. */
export function Box({ x = 0, y = 0, width, height, color, radius = 3, outline }: BoxProps) {
  return (
    <Rect
      x={x - width / 2}
      y={y - height / 2}
      width={width}
      height={height}
      rx={radius}
      fill={color}
      stroke={outline}
      strokeWidth={1.4}
    />
  );
}

type LabelProps = Partial<Point> & { text: string | number; size: number; color?: string };

/** Text centred on `x`, `y`. The middle anchor is the only one that ignores text direction. */
export function Label({ x = 0, y = 0, text, size, color = colors.white }: LabelProps) {
  return (
    <Text
      x={x}
      y={y + (size * INTER_CAP_HEIGHT) / 2}
      fontFamily="Inter_700Bold"
      fontSize={size}
      textAnchor="middle"
      fill={color}
    >
      {String(text)}
    </Text>
  );
}

type IconProps = Partial<Point> & { name: SymbolName; size: number; color?: string };

/** A Material Design Icons symbol centred on `x`, `y`. */
export function Icon({ x = 0, y = 0, name, size, color = colors.white }: IconProps) {
  const transform = `translate(${x - size / 2} ${y - size / 2}) scale(${size / SYMBOL_SIZE})`;
  return <Path d={symbolPaths[name]} transform={transform} fill={color} />;
}

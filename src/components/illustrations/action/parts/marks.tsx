import type { PropsWithChildren } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '../colors';
import type { Placement, Point } from '../geometry';
import { Box, Icon, Label, Placed, Stroke } from './primitives';

type BadgeProps = PropsWithChildren<Placement & { color: string }>;

export function Badge({ color, children, ...placement }: BadgeProps) {
  return (
    <Placed {...placement}>
      <Circle r={11} fill={color} stroke={colors.white} strokeWidth={1.4} />
      {children}
    </Placed>
  );
}

export function CrossMark(placement: Placement) {
  return (
    <Badge {...placement} color={colors.signRed}>
      <Stroke d="M-4.5-4.5l9 9M4.5-4.5l-9 9" width={3} />
    </Badge>
  );
}

export function CheckMark(placement: Placement) {
  return (
    <Badge {...placement} color={colors.foliage}>
      <Stroke d="M-5 .5l3.5 3.5 6.5-7.5" width={3} />
    </Badge>
  );
}

export function HaltMark(placement: Placement) {
  return (
    <Badge {...placement} color={colors.signRed}>
      <Icon name="hand-back-right" size={13} />
    </Badge>
  );
}

export function WarningMark(placement: Placement) {
  return (
    <Placed {...placement}>
      <Path
        d="M0-12 13 10h-26z"
        fill={colors.route}
        stroke={colors.route}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Stroke d="M0-4.5v6.5M0 7v.1" color={colors.ink} width={3} />
    </Placed>
  );
}

type OrdinalProps = Placement & { value: number; isActive?: boolean };

export function Ordinal({ value, isActive = true, scale = 1, ...position }: OrdinalProps) {
  return (
    <Placed {...position} scale={isActive ? scale : scale * 0.75}>
      <Circle r={11} fill={isActive ? colors.white : colors.otherCar} stroke={colors.road} />
      <Label text={value} size={15} color={colors.ink} />
    </Placed>
  );
}

/** A red ring and slash: "off" or "do not". */
export function Prohibition({ x, y, radius }: Point & { radius: number }) {
  const offset = radius * Math.SQRT1_2;
  const width = Math.max(3, radius / 8);
  const slash = `M${x - offset} ${y - offset}L${x + offset} ${y + offset}`;
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill="none" stroke={colors.red} strokeWidth={width} />
      <Stroke d={slash} color={colors.red} width={width} cap="butt" />
    </>
  );
}

/** Where the car must come to rest. */
export function StopBar({ width = 28, ...placement }: Placement & { width?: number }) {
  return (
    <Placed {...placement}>
      <Box width={width} height={6} color={colors.signRed} outline={colors.white} />
    </Placed>
  );
}

type TargetProps = Placement & { width?: number; height?: number };

/** The area that the instruction names: a car-sized space unless a size is given. */
export function Target({ width = 22, height = 38, ...placement }: TargetProps) {
  return (
    <Placed {...placement}>
      <Rect
        x={-width / 2}
        y={-height / 2}
        width={width}
        height={height}
        rx={5}
        fill={colors.white}
        fillOpacity={0.14}
        stroke={colors.route}
        strokeWidth={1.4}
        strokeDasharray="4 3"
      />
    </Placed>
  );
}

import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../artworkColors';
import { Line } from '../shapes/Line';
import { formatTransform, type Placement } from '../shapes/placement';

type ContainerProps = Placement & { children?: ReactNode };

/** A strip of road, seen from the side, for objects that stand on y = 98. */
export function RoadStrip() {
  return (
    <>
      <Rect x={12} y={92} width={136} height={18} rx={9} fill={colors.road} />
      <Line d="M26 104h108" color={colors.laneYellow} width={2} strokeDasharray={[9, 10.8]} />
    </>
  );
}

/** 62 by 84 around the origin, which `children` share. */
export function Clipboard({ children, ...placement }: ContainerProps) {
  return (
    <G transform={formatTransform(placement)}>
      <Rect x={-31} y={-42} width={62} height={84} rx={8} fill={colors.learnerCar} />
      <Rect x={-25} y={-35} width={50} height={71} rx={4} fill={colors.white} />
      <Rect x={-13} y={-46} width={26} height={14} rx={5} fill={colors.laneYellow} />
      {children}
    </G>
  );
}

/** 52 by 92 around the origin, which `children` share. */
export function Phone({ children, ...placement }: ContainerProps) {
  return (
    <G transform={formatTransform(placement)}>
      <Rect x={-26} y={-46} width={52} height={92} rx={11} fill={colors.slate} />
      <Rect x={-22} y={-42} width={44} height={84} rx={7.5} fill={colors.white} />
      <Line d="M-5-37H5" color={colors.slate} width={3} />
      {children}
    </G>
  );
}

/** 64 by 42 around the origin, which `children` share, with its tail at the bottom left. */
export function SpeechBubble({ children, ...placement }: ContainerProps) {
  return (
    <G transform={formatTransform(placement)}>
      <Path
        d="M-19-21h38a13 13 0 0 1 13 13V8a13 13 0 0 1-13 13H-8l-13 10q-2 1-2-1v-9.6A13 13 0 0 1-32 8V-8a13 13 0 0 1 13-13z"
        fill={colors.learnerCar}
      />
      {children}
    </G>
  );
}

export function Waveform() {
  return <Line d="M-20-2v4m8-9V7m8-19v24m8-18V6m8-15V9m8-11v4" color={colors.white} width={4} />;
}

/** A five-pointed star of radius 20 around the origin. */
export function Star({ color = colors.laneYellow, ...placement }: Placement & { color?: string }) {
  return (
    <Line
      transform={formatTransform(placement)}
      d="M0-18l5.6 11 12 2-8.6 8.6 2 12L0 10l-11 5.6 2-12L-17.6-5l12-2z"
      color={color}
      fill={color}
      width={4}
    />
  );
}

/** Head and shoulders, 64 high. The origin is at the centre of the base. */
export function Examiner(placement: Placement) {
  return (
    <G transform={formatTransform(placement)}>
      <Path d="M-25 0v-8q0-20 20-20H5q20 0 20 20v8z" fill={colors.slate} />
      <Path d="M-19 0v-23q4-4 11-5l8 14 8-14q7 1 11 5V0z" fill={colors.autumnFoliage} />
      <Path d="M-19-10h38v4h-38z" fill={colors.paleYellow} />
      <Path d="M-5-34H5v8l-5 6-5-6z" fill={colors.amber} />
      <Circle cy={-45} r={15} fill={colors.laneYellow} />
      <Path d="M-15.5-44C-20-68 20-68 15.5-44q-3-4-4-9-10 5-23 2-1 4-4 7z" fill={colors.wood} />
      <Line d="M-5.5-44.5v1M5.5-44.5v1" color={colors.tire} width={3} />
      <Line d="M-4-38q4 3.5 8 0" color={colors.tire} width={1.8} />
    </G>
  );
}

/** 34 high. The origin is at the centre of the base. */
export function TrafficCone(placement: Placement) {
  return (
    <G transform={formatTransform(placement)}>
      <Path d="M-11-3l8-29q3-3 6 0l8 29z" fill={colors.autumnFoliage} />
      <Path d="M-5.5-23h11l2.2 8H-7.7z" fill={colors.white} />
      <Line d="M-13-2h26" color={colors.amber} width={4} />
    </G>
  );
}

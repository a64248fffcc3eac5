import type { PropsWithChildren } from 'react';
import { Circle, Path } from 'react-native-svg';

import { colors } from '../colors';
import { buildArc, type Placement } from '../geometry';
import { Backdrop, Box, Label, Placed, Stroke } from './primitives';

/** The backdrop of everything inside the car. */
export function Panel({ children }: PropsWithChildren) {
  return (
    <Backdrop color={colors.panel}>
      <Circle cx={80} cy={60} r={68} fill={colors.panelRaised} opacity={0.3} />
      {children}
    </Backdrop>
  );
}

const GEARS = ['P', 'R', 'N', 'D'] as const;
export type Gear = (typeof GEARS)[number];

export function GearSelector({ gear, ...placement }: Placement & { gear: Gear }) {
  const getGearY = (value: Gear) => GEARS.indexOf(value) * 24 - 36;
  return (
    <Placed {...placement}>
      <Box width={72} height={108} radius={14} color={colors.ink} outline={colors.panelRaised} />
      <Stroke d="M18-36v72" color={colors.panelRaised} width={7} />
      <Box x={-15} y={getGearY(gear)} width={29} height={27} radius={8} color={colors.route} />
      {GEARS.map((value) => (
        <Label
          key={value}
          x={-15}
          y={getGearY(value)}
          text={value}
          size={value === gear ? 24 : 15}
          color={value === gear ? colors.ink : colors.unlit}
        />
      ))}
      <Box x={18} y={getGearY(gear)} width={24} height={17} radius={8} color={colors.concrete} />
    </Placed>
  );
}

export function HandBrake({ isRaised, ...placement }: Placement & { isRaised: boolean }) {
  return (
    <Placed {...placement}>
      <Placed x={-26} y={-6} angle={isRaised ? -36 : -6}>
        <Stroke d="M0 0h36" color={colors.otherCar} width={8} />
        <Stroke d="M60 0h8" color={colors.red} width={6} />
        <Box x={46} width={36} height={14} radius={6} color={colors.concrete} />
      </Placed>
      <Path d="M-42 8l5-19q1-5 7-5h6q5 0 7 5l9 19z" fill={colors.unlit} />
      <Stroke d="M-42 9h84" color={colors.unlit} width={5} />
    </Placed>
  );
}

/** A side view of a foot and the brake pedal. */
export function BrakePedal({ isPressed, ...placement }: Placement & { isPressed: boolean }) {
  return (
    <Placed {...placement}>
      <Stroke d="M-30 42h68M14 24l12 17" color={colors.unlit} width={5} />
      <Placed x={10} y={isPressed ? 22 : 18} angle={-20}>
        <Box width={38} height={10} radius={4} color={isPressed ? colors.red : colors.otherCar} />
      </Placed>
      <Placed x={-6} y={isPressed ? 21 : -6} angle={-20}>
        <Path d="M-26-24l-2-70h24l-3 70z" fill={colors.learnerCar} />
        <Path d="M-26-25h19q6 9 19 11t15 10h-54q-1-10 1-21z" fill={colors.white} />
        <Stroke d="M-26-3h52" color={colors.curb} width={4.5} />
        <Stroke d="M-4-19l-3 4M2-16l-2.5 4M8-14l-2 4" color={colors.unlit} width={1.5} />
      </Placed>
    </Placed>
  );
}

export function SteeringWheel(placement: Placement) {
  return (
    <Placed {...placement}>
      <Circle r={30} fill="none" stroke={colors.concrete} strokeWidth={7} />
      <Path d="M-29-6q29-7 58 0v8q-22 1-24 14v13h-10v-13q-2-13-24-14z" fill={colors.concrete} />
      <Circle cy={1} r={5} fill={colors.unlit} />
      <Stroke d="M0-33.5v7" color={colors.amber} width={6} cap="butt" />
    </Placed>
  );
}

const DIAL_START_ANGLE = -120;

type SpeedometerProps = Placement & { needleAngle: number; color: string };

export function Speedometer({ needleAngle, color, ...placement }: SpeedometerProps) {
  const buildDial = (radius: number, endAngle: number) =>
    `M${buildArc({ x: 0, y: 0 }, radius, DIAL_START_ANGLE, endAngle)}`;
  return (
    <Placed {...placement}>
      <Circle r={44} fill={colors.ink} stroke={colors.unlit} strokeWidth={2} />
      <Stroke d={buildDial(34, -DIAL_START_ANGLE)} color={colors.panelRaised} width={7} />
      <Stroke d={buildDial(34, needleAngle)} color={color} width={7} />
      <Stroke d={buildDial(25, -DIAL_START_ANGLE)} width={4} dash="1.4 11.4" opacity={0.6} />
      <Placed x={0} y={0} angle={needleAngle}>
        <Path d="M0-30 4.5-2a5.5 5.5 0 1 1-9 0z" fill={colors.white} />
      </Placed>
      <Label y={28} text="km/h" size={10} color={colors.curb} />
    </Placed>
  );
}

import { Circle, Path } from 'react-native-svg';

import { colors } from '../colors';
import type { Placement } from '../geometry';
import { Arrow } from './arrows';
import { Prohibition } from './marks';
import { Box, Icon, Label, Placed, Stroke } from './primitives';

const OCTAGON = 'M-7.5-18h15L18-7.5v15L7.5 18h-15L-18 7.5v-15z';
const MINIMUM_LEGIBLE_SCALE = 0.6;

export function StopSign({ scale = 1, ...position }: Placement) {
  return (
    <Placed {...position} scale={scale}>
      <Path d={OCTAGON} fill={colors.signRed} stroke={colors.white} strokeWidth={2} />
      {scale >= MINIMUM_LEGIBLE_SCALE && <Label text="STOP" size={11} />}
    </Placed>
  );
}

export function YieldSign(placement: Placement) {
  const triangle = 'M-18-14h36L0 17z';
  return (
    <Placed {...placement}>
      <Path d={triangle} fill={colors.white} />
      <Stroke d={triangle} width={9} />
      <Stroke d={triangle} color={colors.signRed} width={6} />
    </Placed>
  );
}

const LAMP_OFFSETS = { red: -13, amber: 0, green: 13 };

type TrafficLightProps = Placement & { litLamp?: 'red' | 'green'; isFlashing?: boolean };

/** Without `litLamp`, all three lamps are lit: the light as a landmark. */
export function TrafficLight({ litLamp, isFlashing, ...placement }: TrafficLightProps) {
  return (
    <Placed {...placement}>
      <Box width={19} height={44} radius={7} color={colors.ink} />
      {(['red', 'amber', 'green'] as const).map((lamp) => (
        <Circle
          key={lamp}
          cy={LAMP_OFFSETS[lamp]}
          r={lamp === litLamp ? 6.5 : 5}
          fill={!litLamp || lamp === litLamp ? colors[lamp] : colors.panelRaised}
        />
      ))}
      {isFlashing && (
        <Stroke
          d="M-13 13h-7M13 13h7M-13 6l-5-4M13 6l5-4M-13 19l-5 3M13 19l5 3"
          color={colors.signGreen}
          width={2.4}
        />
      )}
    </Placed>
  );
}

export function SpeedSign({ limit, ...placement }: Placement & { limit: number }) {
  return (
    <Placed {...placement}>
      <Box width={68} height={80} radius={7} color={colors.white} outline={colors.curb} />
      <Box width={61} height={73} radius={4} color={colors.white} outline={colors.ink} />
      <Label y={-23} text="MAXIMUM" size={10} color={colors.ink} />
      <Label y={8} text={limit} size={limit < 100 ? 40 : 30} color={colors.ink} />
    </Placed>
  );
}

export function SchoolSign(placement: Placement) {
  return (
    <Placed {...placement}>
      <Path
        d="M0-30 28-5v33h-56v-33z"
        fill={colors.schoolSign}
        stroke={colors.ink}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
      <Icon name="walk" x={-9} y={6} size={36} color={colors.ink} />
      <Icon name="walk" x={11} y={10} size={28} color={colors.ink} />
    </Placed>
  );
}

type TextSignProps = Placement & { text: string; width: number; color?: string };

export function TextSign({ text, width, color = colors.signGreen, ...placement }: TextSignProps) {
  return (
    <Placed {...placement}>
      <Box width={width} height={20} radius={4} color={color} outline={colors.white} />
      <Label text={text} size={12} />
    </Placed>
  );
}

/** Ontario's crowned highway shield; without `route`, it shows a divided highway. */
export function HighwayShield({ route, ...placement }: Placement & { route?: string }) {
  return (
    <Placed {...placement}>
      <Path
        d="M-13-7l-1-6 8 3 6-6 6 6 8-3-1 6v11q0 8-13 12-13-4-13-12z"
        fill={colors.white}
        stroke={colors.ink}
        strokeWidth={route ? 0 : 1.2}
        strokeLinejoin="round"
      />
      {route ? (
        <Label y={1} text={route} size={28 / route.length} color={colors.ink} />
      ) : (
        <Icon name="highway" y={1} size={17} color={colors.ink} />
      )}
    </Placed>
  );
}

export function NoRightTurnSign(placement: Placement) {
  return (
    <Placed {...placement}>
      <Box width={44} height={44} radius={5} color={colors.white} outline={colors.ink} />
      <Arrow points="-6,11 -6,-4 4,-4" radius={7} width={4} color={colors.ink} />
      <Prohibition x={0} y={0} radius={17.5} />
    </Placed>
  );
}

export function ParkingSign(placement: Placement) {
  return (
    <Placed {...placement}>
      <Box width={24} height={24} radius={6} color={colors.signBlue} outline={colors.white} />
      <Label text="P" size={18} />
    </Placed>
  );
}

export function RailwaySign(placement: Placement) {
  const cross = 'M-15-15l30 30M15-15l-30 30';
  return (
    <Placed {...placement}>
      <Stroke d="M0 0v28" color={colors.driveway} width={3} />
      <Stroke d={cross} color={colors.signRed} width={9} />
      <Stroke d={cross} width={4.5} />
    </Placed>
  );
}

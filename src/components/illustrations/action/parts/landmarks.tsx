import { Circle, Path } from 'react-native-svg';

import { colors } from '../colors';
import type { Placement } from '../geometry';
import { Box, Icon, Placed, Stroke } from './primitives';

/** Low-contrast decoration for empty grass. */
export function Shrubs(placement: Placement) {
  return (
    <Placed {...placement}>
      <Stroke d="M-4-4h.1" color={colors.shrub} width={18} />
      <Stroke d="M6 4h.1M-4 9h.1" color={colors.shrub} width={12} />
    </Placed>
  );
}

export function Tree(placement: Placement) {
  return (
    <Placed {...placement}>
      <Stroke d="M0 4v20" color={colors.wood} width={5} />
      <Stroke d="M0-13h.1M-7-1h.1M7-1h.1" color={colors.foliage} width={23} />
      <Stroke d="M-3-15h.1M-9-4h.1" color={colors.foliageHighlight} width={9} />
    </Placed>
  );
}

export function House(placement: Placement) {
  return (
    <Placed {...placement}>
      <Box y={6} width={32} height={24} radius={1} color={colors.wall} outline={colors.curb} />
      <Path d="M-21-4 0-22l9 7.7v-5.7h5v10l7 6z" fill={colors.roof} />
      <Path d="M-11 3h9v15h-9z" fill={colors.wood} />
      <Box x={7} y={6} width={8} height={8} radius={1} color={colors.blue} />
    </Placed>
  );
}

export function Church(placement: Placement) {
  return (
    <Placed {...placement}>
      <Path d="M-18 23v-14l11-7v-9h14v9l11 7v14z" fill={colors.wall} stroke={colors.wood} />
      <Path d="M-9-6 0-18l9 12zM-21 10l14-10v4l-13 9zM21 10 7 0v4l13 9z" fill={colors.roof} />
      <Path d="M-4.5 23v-8a4.5 4.5 0 0 1 9 0v8z" fill={colors.wood} />
      <Circle cy={2} r={3} fill={colors.blue} />
      <Stroke d="M0-17v-9M-3.5-23h7" color={colors.ink} />
    </Placed>
  );
}

export function Shops(placement: Placement) {
  return (
    <Placed {...placement}>
      <Box y={2} width={70} height={32} color={colors.wall} outline={colors.curb} />
      <Path d="M-30 4h16v10h-16zM-7 4h14v14h-14zM14 4h16v10h-16z" fill={colors.blue} />
      <Stroke d="M-36-3h72" width={9} cap="butt" />
      <Stroke d="M-36-3h72" color={colors.signRed} width={9} dash="8 8" />
      <Circle cy={-11} r={11} fill={colors.signRed} stroke={colors.white} />
      <Icon name="cart" y={-11} size={14} />
    </Placed>
  );
}

export function TestCentre(placement: Placement) {
  return (
    <Placed {...placement}>
      <Box y={2} width={68} height={32} color={colors.white} outline={colors.curb} />
      <Path d="M-29 2h17v10h-17zM-7 3h14v15h-14zM12 2h17v10h-17z" fill={colors.glass} />
      <Box y={-9} width={72} height={12} color={colors.signGreen} />
      <Circle cy={-11} r={11} fill={colors.signGreen} stroke={colors.white} />
      <Icon name="steering" y={-11} size={18} />
    </Placed>
  );
}

export function LampPost(placement: Placement) {
  return (
    <Placed {...placement}>
      <Circle cx={-7} cy={-15} r={14} fill={colors.route} opacity={0.4} />
      <Stroke d="M10 26v-44q0-9-8.5-9t-8.5 6M5 27h10" color={colors.ink} width={3.4} />
      <Circle cx={-7} cy={-14} r={5} fill={colors.white} />
      <Path d="M-16-15a9 8 0 0 1 18 0z" fill={colors.ink} />
    </Placed>
  );
}

export function ElectricalBox(placement: Placement) {
  return (
    <Placed {...placement}>
      <Box y={17} width={38} height={5} radius={1.5} color={colors.otherCar} />
      <Box width={33} height={31} color={colors.signGreen} />
      <Icon name="lightning-bolt" size={26} color={colors.route} />
    </Placed>
  );
}

export function RecyclingBin(placement: Placement) {
  return (
    <Placed {...placement}>
      <Path d="M-15-14h30l-3 34h-24z" fill={colors.learnerCar} />
      <Box y={-16} width={35} height={6} radius={2} color={colors.learnerCarShade} />
      <Icon name="recycle" y={3} size={21} />
    </Placed>
  );
}

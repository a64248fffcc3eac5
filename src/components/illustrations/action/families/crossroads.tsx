import type { PropsWithChildren, ReactElement } from 'react';

import { colors } from '../colors';
import { mirrorX, type Direction, type Side } from '../geometry';
import { Arrow, Route } from '../parts/arrows';
import { Church, Shrubs } from '../parts/landmarks';
import { CheckMark, StopBar, Target } from '../parts/marks';
import { Box, Icon, Label, Mirrored, Stroke } from '../parts/primitives';
import { Asphalt, Block, CentreLine, LaneLine, StopLine } from '../parts/roads';
import { NoRightTurnSign, StopSign, TextSign, TrafficLight, YieldSign } from '../parts/signs';
import { Turn } from '../parts/Turn';
import { Car } from '../parts/vehicles';
import type { Scenes } from '../scene';

const NEAR_RIGHT_CORNER = { x: 134, y: 94 };
const NEAR_LEFT_CORNER = { x: 26, y: 94 };

function Crossroads({ isOneWay, children }: PropsWithChildren<{ isOneWay?: boolean }>) {
  const CrossStreetLine = isOneWay ? LaneLine : CentreLine;
  return (
    <Asphalt>
      <Block right={53} bottom={19} />
      <Block left={107} bottom={19} />
      <Block right={53} top={67} />
      <Block left={107} top={67} />
      <CentreLine d="M80 0v15M80 71v49" />
      <CrossStreetLine d="M0 43h49M111 43h49" />
      {children}
    </Asphalt>
  );
}

function drawCrossroads(direction: Direction, landmark: ReactElement) {
  return (
    <Crossroads>
      <Shrubs x={22} y={96} />
      {landmark}
      <Turn direction={direction} />
    </Crossroads>
  );
}

function drawLights(direction: Direction, litLamp?: 'red' | 'green', isFlashing?: boolean) {
  return drawCrossroads(
    direction,
    <TrafficLight {...NEAR_RIGHT_CORNER} litLamp={litLamp} isFlashing={isFlashing} />,
  );
}

function drawStopSign(direction: Direction) {
  return drawCrossroads(direction, <StopSign {...NEAR_RIGHT_CORNER} scale={1.1} />);
}

function drawAllWayStop(direction: Direction) {
  return drawCrossroads(
    direction,
    <>
      <StopLine d="M80 72h25M55 14h25M48 43v22M112 21v22" />
      <StopSign x={42} y={9} scale={0.4} />
      <StopSign x={118} y={9} scale={0.4} />
      <StopSign x={42} y={78} scale={0.4} />
      <StopSign x={134} y={87} scale={0.88} />
      <TextSign x={134} y={111} scale={0.68} text="ALL WAY" width={66} color={colors.signRed} />
    </>,
  );
}

function drawIntersection(direction: Direction) {
  return drawCrossroads(direction, <Target x={80} y={43} width={52} height={46} />);
}

function drawNamedStreet(direction: Direction, name: string, type: string, color: string) {
  return drawCrossroads(
    direction,
    <>
      <Stroke d="M134 104v12" color={colors.driveway} width={3} />
      <Box x={134} y={90} width={49} height={31} radius={4} color={color} outline={colors.white} />
      <Label x={134} y={85} text={name} size={Math.min(15, 72 / name.length)} />
      <Label x={134} y={98} text={type} size={9} />
    </>,
  );
}

function drawOneWay(side: Side) {
  return (
    <Crossroads isOneWay>
      <Shrubs x={22} y={96} />
      <Mirrored side={side}>
        <Arrow points="14,31 34,31" width={3} color={colors.concrete} />
        <Arrow points="66,31 86,31" width={3} color={colors.concrete} />
        <Arrow points="118,31 138,31" width={3} color={colors.concrete} />
      </Mirrored>
      <Box
        {...NEAR_RIGHT_CORNER}
        width={46}
        height={24}
        color={colors.ink}
        outline={colors.white}
      />
      <Arrow points={side === 'right' ? '118,94 141,94' : '150,94 127,94'} color={colors.white} />
      <Route points={`93,101 93,55 ${mirrorX(136, side)},55`} />
    </Crossroads>
  );
}

export const crossroadsScenes: Scenes = {
  turn_left_at_lights: () => drawLights('left'),
  turn_right_at_lights: () => drawLights('right'),
  go_straight_at_lights: () => drawLights('straight'),
  turn_left_at_stop_sign: () => drawStopSign('left'),
  turn_right_at_stop_sign: () => drawStopSign('right'),
  go_straight_at_stop_sign: () => drawStopSign('straight'),
  turn_right_at_yield_sign: () => drawCrossroads('right', <YieldSign {...NEAR_RIGHT_CORNER} />),
  turn_left_at_all_way_stop: () => drawAllWayStop('left'),
  turn_right_at_all_way_stop: () => drawAllWayStop('right'),
  go_straight_at_all_way_stop: () => drawAllWayStop('straight'),
  turn_left_at_intersection: () => drawIntersection('left'),
  turn_right_at_intersection: () => drawIntersection('right'),
  go_straight_at_intersection: () => drawIntersection('straight'),
  turn_left_onto_one_way: () => drawOneWay('left'),
  turn_right_onto_one_way: () => drawOneWay('right'),
  turn_left_onto_king_street: () => drawNamedStreet('left', 'KING', 'ST', colors.signGreen),
  turn_right_onto_king_street: () => drawNamedStreet('right', 'KING', 'ST', colors.signGreen),
  turn_right_onto_victoria_avenue: () =>
    drawNamedStreet('right', 'VICTORIA', 'AVE', colors.signBlue),
  turn_right_after_gas_station: () =>
    drawCrossroads(
      'right',
      <Icon {...NEAR_RIGHT_CORNER} name="gas-station" size={48} color={colors.signRed} />,
    ),
  turn_left_after_church: () => (
    <Crossroads>
      <Church x={26} y={94} />
      <Turn direction="left" />
    </Crossroads>
  ),
  turn_left_on_advance_green: () => drawLights('left', 'green', true),
  go_straight_on_green: () => drawLights('straight', 'green'),
  turn_right_on_red: () => (
    <Crossroads>
      <TrafficLight {...NEAR_RIGHT_CORNER} litLamp="red" />
      <CheckMark {...NEAR_LEFT_CORNER} scale={1.5} />
      <Turn direction="right" />
    </Crossroads>
  ),
  do_not_turn_right_on_red: () => (
    <Crossroads>
      <TrafficLight {...NEAR_RIGHT_CORNER} litLamp="red" />
      <NoRightTurnSign {...NEAR_LEFT_CORNER} />
      <StopBar x={93} y={74} width={24} />
      <Car x={93} y={96} lights="brake" />
    </Crossroads>
  ),
};

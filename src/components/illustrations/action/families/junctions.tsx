import type { PropsWithChildren, ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { colors } from '../colors';
import { mirrorX, type Direction, type Side } from '../geometry';
import { Arrow, Route } from '../parts/arrows';
import { Church, Shrubs } from '../parts/landmarks';
import { CheckMark, Ordinal, StopBar, Target } from '../parts/marks';
import { Box, Icon, Label, Mirrored, Stroke } from '../parts/primitives';
import { Asphalt, Block, CentreLine, LaneLine, Roadways, StopLine, Street } from '../parts/roads';
import { NoRightTurnSign, StopSign, TextSign, TrafficLight } from '../parts/signs';
import { Car } from '../parts/vehicles';
import type { Scenes } from '../scene';

const NEAR_RIGHT_CORNER = { x: 134, y: 94 };
const NEAR_LEFT_CORNER = { x: 26, y: 94 };

const TURN_POINTS: Record<Direction, string> = {
  left: '93,101 93,32 24,32',
  right: '93,101 93,54 136,54',
  straight: '93,101 93,17',
};

function Turn({ direction }: { direction: Direction }) {
  return <Route points={TURN_POINTS[direction]} radius={direction === 'left' ? 28 : 18} />;
}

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
      <Stroke d="M128 104v14" color={colors.driveway} width={3} />
      <Box x={131} y={90} width={55} height={31} radius={4} color={color} outline={colors.white} />
      <Label x={131} y={85} text={name} size={Math.min(15, 80 / name.length)} />
      <Label x={131} y={98} text={type} size={9} />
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

function drawSideStreet(side: Side) {
  return (
    <Asphalt>
      <Mirrored side={side}>
        <Block right={53} />
        <Block left={107} bottom={19} />
        <Block left={107} top={67} />
        <CentreLine d="M80 0v15M80 71v49M111 43h49" />
        <Shrubs x={24} y={40} />
      </Mirrored>
      <Turn direction={side} />
    </Asphalt>
  );
}

function drawRoadEnd(side: Side) {
  return (
    <Asphalt>
      <Block bottom={19} />
      <Block right={53} top={67} />
      <Block left={107} top={67} />
      <CentreLine d="M80 71v49M0 43h160" />
      <Box x={80} y={10} width={58} height={14} radius={1} color={colors.route} />
      <Stroke d="M53 7h54M59 13h48" color={colors.ink} width={6} dash="6 6" />
      <Shrubs x={22} y={96} />
      <Turn direction={side} />
    </Asphalt>
  );
}

function drawNumberedStreet(side: Side, ordinal: 1 | 2) {
  const streetY = { 1: 68, 2: 22 };
  const laneY = streetY[ordinal] + (side === 'right' ? 5 : -5);
  return (
    <Asphalt>
      {(['left', 'right'] as const).map((blockSide) => (
        <Mirrored key={blockSide} side={blockSide}>
          <Block left={104} bottom={6} />
          <Block left={104} top={38} bottom={52} />
          <Block left={104} top={84} />
        </Mirrored>
      ))}
      <CentreLine d="M80 38v14M80 86v34" />
      <Ordinal x={mirrorX(146, side)} y={streetY[1]} value={1} isActive={ordinal === 1} />
      <Ordinal x={mirrorX(146, side)} y={streetY[2]} value={2} isActive={ordinal === 2} />
      <Route points={`92,103 92,${laneY} ${mirrorX(120, side)},${laneY}`} />
    </Asphalt>
  );
}

const ROUNDABOUT_EXITS = {
  1: { points: '90,105 90,83 110,63 138,63', badge: { x: 140, y: 92 } },
  2: { points: '90,105 90,83 107,69 107,40 90,28 90,14', badge: { x: 124, y: 15 } },
  3: { points: '90,105 90,83 107,69 107,42 92,27 68,27 53,45 22,45', badge: { x: 20, y: 17 } },
};

function drawRoundabout(exit: 1 | 2 | 3) {
  return (
    <>
      <Circle cx={80} cy={54} r={40.5} fill={colors.curb} />
      <Roadways
        roadways={[
          { points: '80,0 80,120', width: 42 },
          { points: '0,54 160,54', width: 38 },
        ]}
      />
      <Circle cx={80} cy={54} r={38} fill={colors.road} />
      <Circle cx={80} cy={54} r={15} fill={colors.grass} stroke={colors.curb} strokeWidth={2.5} />
      <CentreLine d="M80 0v15M80 93v27M0 54h41M119 54h41" />
      <Ordinal {...ROUNDABOUT_EXITS[exit].badge} value={exit} />
      <Route points={ROUNDABOUT_EXITS[exit].points} scale={0.85} />
    </>
  );
}

export const junctionScenes: Scenes = {
  turn_left_at_lights: () => drawLights('left'),
  turn_right_at_lights: () => drawLights('right'),
  go_straight_at_lights: () => drawLights('straight'),
  turn_left_at_stop_sign: () => drawStopSign('left'),
  turn_right_at_stop_sign: () => drawStopSign('right'),
  go_straight_at_stop_sign: () => drawStopSign('straight'),
  turn_left_at_all_way_stop: () => drawAllWayStop('left'),
  turn_right_at_all_way_stop: () => drawAllWayStop('right'),
  go_straight_at_all_way_stop: () => drawAllWayStop('straight'),
  turn_left_at_intersection: () => drawIntersection('left'),
  turn_right_at_intersection: () => drawIntersection('right'),
  go_straight_at_intersection: () => drawIntersection('straight'),
  turn_left_at_next_street: () => drawSideStreet('left'),
  turn_right_at_next_street: () => drawSideStreet('right'),
  turn_left_at_first_street: () => drawNumberedStreet('left', 1),
  turn_right_at_first_street: () => drawNumberedStreet('right', 1),
  turn_left_at_second_street: () => drawNumberedStreet('left', 2),
  turn_right_at_second_street: () => drawNumberedStreet('right', 2),
  turn_left_at_end_of_road: () => drawRoadEnd('left'),
  turn_right_at_end_of_road: () => drawRoadEnd('right'),
  turn_left_onto_one_way: () => drawOneWay('left'),
  turn_right_onto_one_way: () => drawOneWay('right'),
  take_first_roundabout_exit: () => drawRoundabout(1),
  take_second_roundabout_exit: () => drawRoundabout(2),
  take_third_roundabout_exit: () => drawRoundabout(3),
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
  keep_going_straight: () => (
    <Street left={53} right={107}>
      <Shrubs x={24} y={36} />
      <Shrubs x={136} y={84} />
      <Turn direction="straight" />
    </Street>
  ),
};

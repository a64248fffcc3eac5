import { Circle } from 'react-native-svg';

import { colors } from '../colors';
import { mirrorX, type Side } from '../geometry';
import { Route } from '../parts/arrows';
import { Shrubs } from '../parts/landmarks';
import { Ordinal } from '../parts/marks';
import { Box, Mirrored, Stroke } from '../parts/primitives';
import { Asphalt, Block, CentreLine, Roadways, Street } from '../parts/roads';
import { Turn } from '../parts/Turn';
import type { Scenes } from '../scene';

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
  turn_left_at_next_street: () => drawSideStreet('left'),
  turn_right_at_next_street: () => drawSideStreet('right'),
  turn_left_at_first_street: () => drawNumberedStreet('left', 1),
  turn_right_at_first_street: () => drawNumberedStreet('right', 1),
  turn_left_at_second_street: () => drawNumberedStreet('left', 2),
  turn_right_at_second_street: () => drawNumberedStreet('right', 2),
  turn_left_at_end_of_road: () => drawRoadEnd('left'),
  turn_right_at_end_of_road: () => drawRoadEnd('right'),
  take_first_roundabout_exit: () => drawRoundabout(1),
  take_second_roundabout_exit: () => drawRoundabout(2),
  take_third_roundabout_exit: () => drawRoundabout(3),
  keep_going_straight: () => (
    <Street left={53} right={107}>
      <Shrubs x={24} y={36} />
      <Shrubs x={136} y={84} />
      <Turn direction="straight" />
    </Street>
  ),
};

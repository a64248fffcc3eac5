import { Circle, Path } from 'react-native-svg';

import { colors } from '../colors';
import { buildArc, mirrorX, type Side } from '../geometry';
import { Arrow, Route } from '../parts/arrows';
import { Panel, SteeringWheel } from '../parts/controls';
import { Shrubs } from '../parts/landmarks';
import { CrossMark, Ordinal, StopBar } from '../parts/marks';
import { Box, Icon, Mirrored, Placed, Stroke } from '../parts/primitives';
import { Asphalt, Roadside, Street } from '../parts/roads';
import { Car, SteeredCar } from '../parts/vehicles';
import type { Scenes } from '../scene';

function drawFullSteer(side: Side) {
  return (
    <Panel>
      <Mirrored side={side}>
        <SteeringWheel x={78} y={68} angle={70} />
        <Arrow points={buildArc({ x: 78, y: 68 }, 48, -60, 95)} width={7} />
      </Mirrored>
    </Panel>
  );
}

function drawShoulderCheck(side: Side) {
  // The driver sits on the left whichever way the head turns.
  const head = { x: 72, y: 48 };
  return (
    <Asphalt>
      <Car x={80} y={44} scale={2.4} />
      <Placed {...head} angle={side === 'right' ? 132 : -132}>
        <Path d="M0 0-28-70q28-12 56 0z" fill={colors.route} opacity={0.9} />
        <Path d="M-3-7l3-5 3 5z" fill={colors.skin} />
        <Circle r={8} fill={colors.skin} />
        <Path d="M-8.3-2a8.5 8.5 0 1 0 16.6 0q-8.3 3-16.6 0z" fill={colors.ink} />
      </Placed>
      <Icon name="eye" x={mirrorX(115, side) - 8} y={86} size={28} color={colors.ink} />
    </Asphalt>
  );
}

export const manoeuvreScenes: Scenes = {
  three_point_turn: () => (
    <Street left={14} right={146}>
      <Route points="128,101 128,64 30,64" radius={34} />
      <Arrow points="24,46 78,44 126,17" radius={40} isReversing />
      <Stroke d="M72 56q-7 7-10 16" color={colors.road} width={11} />
      <Arrow points="126,36 58,54 58,102" radius={44} />
      <Ordinal x={102} y={84} value={1} scale={0.8} />
      <Ordinal x={48} y={28} value={2} scale={0.8} />
      <Ordinal x={36} y={98} value={3} scale={0.8} />
    </Street>
  ),
  make_u_turn: () => (
    <Street left={26} right={134}>
      <Route points="106,98 106,22 54,22 54,92" radius={30} />
    </Street>
  ),
  reverse_in_straight_line: () => (
    <Roadside>
      <Route points="96,22 96,100" isReversing />
      <Shrubs x={138} y={80} />
    </Roadside>
  ),
  back_up_a_little: () => (
    <Roadside>
      <Route points="92,42 92,82" scale={1.4} isReversing />
      <StopBar x={92} y={100} />
    </Roadside>
  ),
  forward_to_curb: () => (
    <Street left={24} right={146}>
      <Stroke d="M23 14v60" color={colors.route} width={6} />
      <Route points="100,74 44,48" scale={1.3} />
    </Street>
  ),
  do_not_touch_curb: () => (
    <Asphalt>
      <Path d="M108 0h52v120h-52z" fill={colors.grass} />
      <Stroke d="M108-4v130" color={colors.concrete} width={12} dash="24 1.5" />
      <SteeredCar x={64} y={66} angle={14} scale={2.3} wheelAngle={20} />
      <CrossMark x={114} y={48} scale={1.5} />
    </Asphalt>
  ),
  retry_manoeuvre: () => (
    <Asphalt>
      <Arrow points={buildArc({ x: 80, y: 62 }, 43, 35, 345)} width={7} />
      <Car x={80} y={62} scale={1.6} />
    </Asphalt>
  ),
  steer_fully_left: () => drawFullSteer('left'),
  steer_fully_right: () => drawFullSteer('right'),
  look_back_over_left_shoulder: () => drawShoulderCheck('left'),
  look_back_over_right_shoulder: () => drawShoulderCheck('right'),
  straighten_wheels: () => (
    <Panel>
      <SteeringWheel x={80} y={64} />
      {[24, 136].map((x) => (
        <Placed key={x} x={x} y={76}>
          <Box width={19} height={44} radius={7} color={colors.ink} outline={colors.curb} />
          <Stroke d="M0-16v34" color={colors.unlit} width={11} dash="2 4" />
          <Arrow points="0,-30 0,-46" />
        </Placed>
      ))}
    </Panel>
  ),
  keep_both_hands_on_wheel: () => (
    <Panel>
      <SteeringWheel x={80} y={56} scale={1.25} />
      {(['left', 'right'] as const).map((side) => (
        <Mirrored key={side} side={side}>
          <Stroke d="M121 62l8 22" color={colors.skin} width={13} />
          <Stroke d="M127 78l17 48" color={colors.learnerCar} width={19} cap="butt" />
          <Box x={119} y={54} width={20} height={26} radius={8} color={colors.skin} />
          <Stroke d="M110 48h8M110 54h8M110 60h8" color={colors.wood} width={1.2} />
        </Mirrored>
      ))}
    </Panel>
  ),
};

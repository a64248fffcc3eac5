import type { PropsWithChildren } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '../colors';
import { mirrorX, type Side } from '../geometry';
import { Arrow, Route } from '../parts/arrows';
import { CrossMark, Ordinal } from '../parts/marks';
import { Box, Icon, Mirrored, Placed, Stroke } from '../parts/primitives';
import { Asphalt, Block, CentreLine, LaneLine } from '../parts/roads';
import { HighwayShield } from '../parts/signs';
import { Truck } from '../parts/vehicles';
import type { Scenes } from '../scene';

/** One direction of a divided road, with lanes at x = 60 and 100. */
function TwoLanes({ children }: PropsWithChildren) {
  return (
    <Asphalt>
      <Block right={37} />
      <Block left={123} />
      <CentreLine d="M41 0v120" />
      <LaneLine d="M80 0v120" />
      {children}
    </Asphalt>
  );
}

/** One direction of a divided road, with lanes at x = 48, 80 and 112. */
function ThreeLanes({ isHighway, children }: PropsWithChildren<{ isHighway?: boolean }>) {
  return (
    <Asphalt>
      <Block right={28} />
      <Block left={130} />
      <CentreLine d="M32 0v120" />
      <LaneLine d="M64 0v120M96 0v120" />
      {isHighway && <HighwayShield x={145} y={24} scale={0.8} />}
      {children}
    </Asphalt>
  );
}

function KeepLane({ x }: { x: number }) {
  return (
    <>
      <Stroke d={`M${x} 0v120`} color={colors.blue} width={28} opacity={0.3} />
      <Route points={`${x},101 ${x},20`} />
    </>
  );
}

function drawLaneChange(side: Side, isHighway: boolean) {
  return (
    <ThreeLanes isHighway={isHighway}>
      <Mirrored side={side}>
        <Route points="80,101 80,72 112,46 112,19" />
      </Mirrored>
    </ThreeLanes>
  );
}

function drawDoubleLaneChange(side: Side) {
  return (
    <ThreeLanes>
      <Mirrored side={side}>
        <Route points="48,103 48,81 80,68 80,48 112,35 112,16" />
      </Mirrored>
      <Ordinal x={mirrorX(112, side)} y={62} value={2} />
    </ThreeLanes>
  );
}

function drawLaneReturn(side: Side) {
  return (
    <TwoLanes>
      <Mirrored side={side}>
        <Stroke d="M100 122c0-24-40-14-40-38" width={5} opacity={0.25} />
        <Route points="60,72 60,48 100,34 100,15" />
      </Mirrored>
    </TwoLanes>
  );
}

function drawChangeAndReturn(side: Side) {
  return (
    <TwoLanes>
      <Mirrored side={side}>
        <Route points="60,103 60,82 100,70 100,42 60,30 60,14" />
      </Mirrored>
    </TwoLanes>
  );
}

/** Replaces a lane with grass: `edge` is the new curb, and `closure` completes its outline. */
function Taper({ side, edge, closure }: { side: Side; edge: string; closure: string }) {
  return (
    <>
      {side === 'left' && <Stroke d={edge} color={colors.centreLine} width={9} cap="butt" />}
      {side === 'left' && <Stroke d={edge} color={colors.road} width={6.6} cap="butt" />}
      <Path d={edge + closure} fill={colors.grass} />
      <Stroke d={edge} color={colors.curb} width={2.5} />
    </>
  );
}

function drawLaneEnd(endingSide: Side) {
  return (
    <TwoLanes>
      <Mirrored side={endingSide}>
        <Taper side={endingSide} edge="M82 0v12c0 30 41 36 41 66" closure="H160V0z" />
        <Placed x={132} y={26} angle={45}>
          <Box width={30} height={30} color={colors.route} outline={colors.ink} />
        </Placed>
        <Stroke d="M127 16v20M138 36v-7l-5-6v-7" color={colors.ink} width={2.8} />
        <Route points="100,103 100,78 60,54 60,20" />
      </Mirrored>
    </TwoLanes>
  );
}

function drawTurnLane(side: Side) {
  return (
    <Asphalt>
      <Mirrored side={side}>
        <Block right={28} top={16} />
        <Block left={132} top={16} />
        <LaneLine d="M62 22v98" />
        <Stroke d="M96 22v36M31 22h98" width={1.6} opacity={0.75} />
        <Taper side={side} edge="M98 120c0-20 34-18 34-40" closure="H160V120z" />
        <Arrow points="107,48 107,33 118,33" radius={7} width={3.6} color={colors.white} />
        <Route points="80,104 80,86 112,76 112,66" />
      </Mirrored>
      <CentreLine d={side === 'left' ? 'M32 22v58' : 'M32 22v98'} />
    </Asphalt>
  );
}

export const laneScenes: Scenes = {
  change_lane_left: () => drawLaneChange('left', false),
  change_lane_right: () => drawLaneChange('right', false),
  highway_change_lane_left: () => drawLaneChange('left', true),
  highway_change_lane_right: () => drawLaneChange('right', true),
  change_two_lanes_left: () => drawDoubleLaneChange('left'),
  change_two_lanes_right: () => drawDoubleLaneChange('right'),
  return_to_left_lane: () => drawLaneReturn('left'),
  return_to_right_lane: () => drawLaneReturn('right'),
  change_lane_left_and_return: () => drawChangeAndReturn('left'),
  change_lane_right_and_return: () => drawChangeAndReturn('right'),
  enter_left_turn_lane: () => drawTurnLane('left'),
  enter_right_turn_lane: () => drawTurnLane('right'),
  merge_left_at_lane_end: () => drawLaneEnd('right'),
  merge_right_at_lane_end: () => drawLaneEnd('left'),
  stay_in_current_lane: () => (
    <ThreeLanes>
      <KeepLane x={80} />
    </ThreeLanes>
  ),
  stay_in_left_lane: () => (
    <TwoLanes>
      <KeepLane x={60} />
    </TwoLanes>
  ),
  stay_in_right_lane: () => (
    <TwoLanes>
      <KeepLane x={100} />
    </TwoLanes>
  ),
  highway_stay_in_middle_lane: () => (
    <ThreeLanes isHighway>
      <KeepLane x={80} />
    </ThreeLanes>
  ),
  highway_stay_in_right_lane: () => (
    <ThreeLanes isHighway>
      <KeepLane x={112} />
    </ThreeLanes>
  ),
  highway_enter_hov_lane: () => (
    <ThreeLanes isHighway>
      <Stroke d="M48 5l8 14-8 14-8-14zM48 86l8 14-8 14-8-14z" width={2.6} />
      <Route points="80,103 80,80 48,66 48,50" />
    </ThreeLanes>
  ),
  pass_truck_ahead: () => (
    <TwoLanes>
      <Truck x={101} y={40} />
      <Route points="100,104 100,84 60,70 60,17" />
    </TwoLanes>
  ),
  stay_behind_truck: () => (
    <TwoLanes>
      <Truck x={101} y={29} />
      <CrossMark x={60} y={42} scale={1.25} />
      <Route points="101,103 101,72" />
    </TwoLanes>
  ),
  pass_cyclist_ahead: () => (
    <TwoLanes>
      <Icon name="bike" x={102} y={42} size={38} />
      <Route points="100,104 100,84 60,70 60,17" />
    </TwoLanes>
  ),
};

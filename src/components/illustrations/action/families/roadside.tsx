import type { ReactElement } from 'react';

import { colors } from '../colors';
import { Arrow, Route } from '../parts/arrows';
import { ElectricalBox, LampPost, RecyclingBin, Shrubs, Tree } from '../parts/landmarks';
import { Badge, CrossMark, HaltMark, StopBar, Target } from '../parts/marks';
import { Icon, Stroke } from '../parts/primitives';
import { Roadside } from '../parts/roads';
import { ParkingSign } from '../parts/signs';
import { Ambulance, Car, OtherCar } from '../parts/vehicles';
import type { Scenes } from '../scene';

const BESIDE_TARGET = { x: 137, y: 36 };

function drawPullOver(landmark?: ReactElement) {
  return (
    <Roadside>
      <Target x={98} y={34} />
      <StopBar x={98} y={10} width={24} />
      <Route points="62,102 62,78 98,58 98,35" />
      {landmark}
    </Roadside>
  );
}

function drawParallelPark(isCarHighlighted: boolean) {
  return (
    <Roadside>
      {isCarHighlighted && (
        <Icon name="map-marker" x={131} y={24} size={30} color={colors.signRed} />
      )}
      <OtherCar x={98} y={26} />
      <Target x={98} y={88} height={44} />
      <Route points="70,26 70,52 98,72 98,92" isReversing />
      <ParkingSign x={137} y={88} />
    </Roadside>
  );
}

export const roadsideScenes: Scenes = {
  pull_over_right: () => drawPullOver(),
  pull_over_by_tree: () => drawPullOver(<Tree {...BESIDE_TARGET} />),
  pull_over_by_lamp_post: () => drawPullOver(<LampPost {...BESIDE_TARGET} />),
  pull_over_by_electrical_box: () => drawPullOver(<ElectricalBox {...BESIDE_TARGET} />),
  pull_over_by_recycling_bin: () => drawPullOver(<RecyclingBin {...BESIDE_TARGET} />),
  pull_over_past_hydrant: () =>
    drawPullOver(<Icon name="fire-hydrant" x={136} y={92} size={44} color={colors.signRed} />),
  pull_over_ahead_of_parked_car: () => (
    <Roadside>
      <OtherCar x={98} y={88} />
      <Target x={98} y={34} />
      <StopBar x={98} y={10} width={24} />
      <Route points="62,102 62,70 98,54 98,35" />
    </Roadside>
  ),
  parallel_park: () => drawParallelPark(false),
  parallel_park_behind_car: () => drawParallelPark(true),
  roadside_stop: () => (
    <Roadside>
      <Arrow points="62,116 62,96 97,80 97,66" />
      <Car x={97} y={30} lights="hazard" />
      <Badge x={137} y={32} scale={1.7} color={colors.signRed}>
        <Icon name="hazard-lights" y={-1.5} size={15} />
      </Badge>
    </Roadside>
  ),
  do_not_stop_here: () => (
    <Roadside>
      <Target x={98} y={52} height={44} />
      <CrossMark x={98} y={52} scale={1.25} />
      <Route points="62,102 62,18" />
    </Roadside>
  ),
  stop_beside_parked_car: () => (
    <Roadside>
      <OtherCar x={98} y={36} />
      <Target x={68} y={38} />
      <StopBar x={68} y={14} />
      <Route points="68,102 68,40" />
    </Roadside>
  ),
  stop_immediately: () => (
    <Roadside>
      <Stroke d="M56 90v26M68 90v26" color={colors.ink} width={4} />
      <Car x={62} y={76} scale={1.15} lights="brake" />
      <HaltMark x={62} y={29} scale={2} />
      <Stroke d="M137 18v26M137 57v.1" color={colors.signRed} width={9} />
    </Roadside>
  ),
  stop_for_emergency_vehicle: () => (
    <Roadside>
      <Ambulance x={64} y={99} scale={0.9} />
      <StopBar x={98} y={8} width={24} />
      <Route points="74,60 98,40 98,25" scale={0.9} />
    </Roadside>
  ),
  pull_up_a_little: () => (
    <Roadside>
      <Target x={97} y={42} width={24} height={30} />
      <Route points="97,78 97,46" scale={1.15} />
      <Shrubs x={138} y={92} />
    </Roadside>
  ),
  stay_parked_at_roadside: () => (
    <Roadside>
      <Car x={97} y={60} scale={1.15} />
      <Badge x={137} y={60} scale={1.7} color={colors.signBlue}>
        <Stroke d="M-3-4.5v9M3-4.5v9" width={3} />
      </Badge>
    </Roadside>
  ),
  rejoin_traffic: () => (
    <Roadside>
      <Route points="97,98 97,74 62,54 62,18" lights="leftSignal" />
      <Shrubs x={138} y={32} />
    </Roadside>
  ),
  leave_roadside_parking_space: () => (
    <Roadside>
      <OtherCar x={98} y={36} />
      <Route points="98,98 98,76 62,62 62,18" lights="leftSignal" />
      <ParkingSign x={137} y={96} />
    </Roadside>
  ),
};

import type { PropsWithChildren } from 'react';
import { G } from 'react-native-svg';

import { colors } from '../colors';
import type { Side } from '../geometry';
import { Route } from '../parts/arrows';
import { LampPost, Shrubs } from '../parts/landmarks';
import { Prohibition, StopBar, Target } from '../parts/marks';
import { Label, Mirrored, Stroke } from '../parts/primitives';
import { Asphalt, Block } from '../parts/roads';
import { ParkingSign } from '../parts/signs';
import { Car, OtherCar } from '../parts/vehicles';
import type { Scenes } from '../scene';

const SPACE_Y = 34;
const CAR_SCALE = 1.2;

/** Spaces across the top, at x = 20, 50, 80, 110 and 140. */
function Row({ occupiedXs = [], children }: PropsWithChildren<{ occupiedXs?: number[] }>) {
  return (
    <Asphalt>
      <Stroke d="M4.2 34h160" width={46} dash="1.6 28.4" opacity={0.7} />
      <Block bottom={10} />
      {occupiedXs.map((x) => (
        <OtherCar key={x} x={x} y={SPACE_Y} scale={CAR_SCALE} />
      ))}
      {children}
    </Asphalt>
  );
}

/** An aisle that runs up the canvas, with spaces on both sides at y = 15, 45, 75 and 105. */
function Aisle({ children }: PropsWithChildren) {
  return (
    <Asphalt>
      <Stroke d="M27-.8v122M133-.8v122" width={42} dash="1.6 28.4" opacity={0.7} />
      <Block right={6} />
      <Block left={154} />
      {children}
    </Asphalt>
  );
}

function drawRowRoute(points: string, isReversing: boolean, hasTarget: boolean) {
  return (
    <Row occupiedXs={[50, 110]}>
      {hasTarget && <Target x={80} y={SPACE_Y} />}
      <Route points={points} isReversing={isReversing} radius={26} scale={CAR_SCALE} />
    </Row>
  );
}

function drawSideParking(side: Side, isReversing: boolean) {
  const spaceY = isReversing ? 75 : 45;
  return (
    <Aisle>
      <Mirrored side={side}>
        <OtherCar x={28} y={15} angle={-90} scale={CAR_SCALE} />
        <OtherCar x={132} y={105} angle={90} scale={CAR_SCALE} />
        <Target x={132} y={spaceY} angle={90} />
        <Route
          points={`80,${isReversing ? 21 : 99} 80,${spaceY} 132,${spaceY}`}
          isReversing={isReversing}
          radius={28}
          scale={CAR_SCALE}
        />
      </Mirrored>
    </Aisle>
  );
}

export const parkingLotScenes: Scenes = {
  depart_forward_from_space: () => drawRowRoute('80,34 80,98', false, false),
  depart_reverse_from_space: () => drawRowRoute('80,34 80,98', true, false),
  forward_out_of_space: () => drawRowRoute('80,34 80,94 132,94', false, false),
  reverse_out_of_space: () => drawRowRoute('80,34 80,94 28,94', true, false),
  forward_park_between_cars: () => drawRowRoute('24,94 80,94 80,34', false, true),
  reverse_park_between_cars: () => drawRowRoute('136,94 80,94 80,34', true, true),
  centre_park_forward: () => drawRowRoute('80,98 80,34', false, true),
  centre_park_reverse: () => drawRowRoute('80,98 80,34', true, true),
  centre_leave_space: () => drawRowRoute('80,34 80,98', true, false),
  centre_stop_without_parking: () => (
    <Aisle>
      <StopBar x={80} y={50} width={40} />
      <Car x={80} y={78} scale={CAR_SCALE} lights="brake" />
      {[27, 133].map((x) => (
        <G key={x}>
          <ParkingSign x={x} y={45} />
          <Prohibition x={x} y={45} radius={18} />
        </G>
      ))}
    </Aisle>
  ),
  centre_park_forward_left: () => drawSideParking('left', false),
  centre_park_forward_right: () => drawSideParking('right', false),
  centre_park_reverse_left: () => drawSideParking('left', true),
  centre_park_reverse_right: () => drawSideParking('right', true),
  centre_park_between_cars: () => drawRowRoute('24,94 80,94 80,34', false, true),
  centre_park_end_of_row: () => (
    <Row>
      <Block left={126} />
      <Shrubs x={144} y={34} />
      <OtherCar x={20} y={SPACE_Y} scale={CAR_SCALE} />
      <Target x={110} y={SPACE_Y} />
      <Route points="22,94 110,94 110,34" radius={26} scale={CAR_SCALE} />
    </Row>
  ),
  centre_park_beside_light_pole: () => (
    <Row>
      <Block left={97} right={137} bottom={74} />
      <LampPost x={118} y={38} />
      <Target x={80} y={SPACE_Y} />
      <Route points="24,94 80,94 80,34" radius={26} scale={CAR_SCALE} />
    </Row>
  ),
  centre_park_numbered_space: () => (
    <Row>
      <Target x={80} y={SPACE_Y} />
      <Label x={50} y={SPACE_Y} text={4} size={18} color={colors.otherCar} />
      <Label x={80} y={SPACE_Y} text={5} size={28} />
      <Label x={110} y={SPACE_Y} text={6} size={18} color={colors.otherCar} />
      <Route points="24,98 80,98 80,68" radius={26} scale={CAR_SCALE} />
    </Row>
  ),
};

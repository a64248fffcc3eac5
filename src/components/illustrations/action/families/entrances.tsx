import type { PropsWithChildren } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '../colors';
import { mirrorX, type Side } from '../geometry';
import { Arrow, Route } from '../parts/arrows';
import { House, Shops, Shrubs, TestCentre } from '../parts/landmarks';
import { CrossMark, Ordinal, StopBar } from '../parts/marks';
import { Mirrored, Stroke } from '../parts/primitives';
import { Asphalt, Block, CentreLine } from '../parts/roads';
import { ParkingSign } from '../parts/signs';
import { Car, OtherCar } from '../parts/vehicles';
import type { Scenes } from '../scene';

/** The street shifts away from the entrance, and the learner's lane shifts with it. */
const LANE_X: Record<Side, number> = { left: 132, right: 55 };

function Driveway({ side, children }: PropsWithChildren<{ side: Side }>) {
  return (
    <Asphalt>
      <Mirrored side={side}>
        <Block right={14} />
        <Block left={69} />
        <Path d="M67 40l10 5h50v30h-50l-10 5z" fill={colors.driveway} />
        <CentreLine d="M41.5 0v120" />
        <House x={137} y={57} scale={0.95} />
        <Shrubs x={132} y={101} />
      </Mirrored>
      {children}
    </Asphalt>
  );
}

function drawDrivewayEntry(side: Side, isReversing: boolean) {
  const x = LANE_X[side];
  const points = `${x},${isReversing ? 19 : 101} ${x},60 ${mirrorX(104, side)},60`;
  return (
    <Driveway side={side}>
      <Route points={points} isReversing={isReversing} radius={22} />
    </Driveway>
  );
}

type LotEntranceProps = PropsWithChildren<{ side: Side; Building: typeof Shops }>;

function LotEntrance({ side, Building, children }: LotEntranceProps) {
  return (
    <Asphalt>
      <Mirrored side={side}>
        <Block right={14} />
        <Block left={69} bottom={48} />
        <Block left={69} right={82} top={80} />
        <CentreLine d="M41.5 0v120" />
        <Stroke d="M106 88v32M130 88v32M154 88v32" width={1.4} opacity={0.6} />
        <OtherCar x={118} y={104} angle={180} scale={0.85} />
      </Mirrored>
      <Building x={mirrorX(117, side)} y={26} />
      {children}
    </Asphalt>
  );
}

function drawLotEntry(side: Side, Building: typeof Shops) {
  const x = LANE_X[side];
  const y = side === 'right' ? 68 : 61;
  return (
    <LotEntrance side={side} Building={Building}>
      <Route points={`${x},103 ${x},${y} ${mirrorX(114, side)},${y}`} />
    </LotEntrance>
  );
}

function LotExit({ children }: PropsWithChildren) {
  return (
    <Asphalt>
      <Block bottom={6} />
      <Block right={56} top={52} bottom={68} />
      <Block left={108} top={52} bottom={68} />
      <CentreLine d="M0 29h160" />
      <Stroke d="M0 91h38M0 114h38M122 91h38M122 114h38" width={1.4} opacity={0.6} />
      <OtherCar x={19} y={80} angle={-90} scale={0.9} />
      <ParkingSign x={140} y={102.5} scale={0.8} />
      {children}
    </Asphalt>
  );
}

function drawLotExit(points: string) {
  return (
    <LotExit>
      <Route points={points} radius={22} />
    </LotExit>
  );
}

export const entranceScenes: Scenes = {
  turn_left_into_driveway: () => drawDrivewayEntry('left', false),
  turn_right_into_driveway: () => drawDrivewayEntry('right', false),
  forward_into_driveway_left: () => drawDrivewayEntry('left', false),
  forward_into_driveway_right: () => drawDrivewayEntry('right', false),
  reverse_into_driveway_left: () => drawDrivewayEntry('left', true),
  reverse_into_driveway_right: () => drawDrivewayEntry('right', true),
  turn_around_using_driveway: () => (
    <Driveway side="right">
      <Route points="55,19 55,54 104,54" isReversing />
      <Arrow points="100,69 28,69 28,102" />
      <Ordinal x={86} y={30} value={1} scale={0.8} />
      <Ordinal x={54} y={88} value={2} scale={0.8} />
    </Driveway>
  ),
  no_driveways_for_turn: () => (
    <Driveway side="right">
      <CrossMark x={93} y={60} scale={1.6} />
      <Car x={55} y={96} />
    </Driveway>
  ),
  turn_left_into_plaza: () => drawLotEntry('left', Shops),
  turn_right_into_plaza: () => drawLotEntry('right', Shops),
  centre_enter_left: () => drawLotEntry('left', TestCentre),
  centre_enter_right: () => drawLotEntry('right', TestCentre),
  centre_pass_entrance: () => (
    <LotEntrance side="right" Building={TestCentre}>
      <CrossMark x={84} y={64} scale={1.2} />
      <Route points="55,101 55,18" />
    </LotEntrance>
  ),
  centre_stop_at_building: () => (
    <Asphalt>
      <Block bottom={62} />
      <Block top={112} />
      <Path d="M69 50h22v12h-22z" fill={colors.curb} />
      <TestCentre x={80} y={30} scale={1.2} />
      <Route points="22,88 82,88" />
      <StopBar x={102} y={88} angle={90} width={34} />
    </Asphalt>
  ),
  depart_left_from_lot: () => drawLotExit('93,98 93,18 26,18'),
  depart_right_from_lot: () => drawLotExit('93,98 93,40 136,40'),
  depart_stop_at_lot_exit: () => (
    <LotExit>
      <StopBar x={82} y={57} width={46} />
      <Route points="93,103 93,75" />
    </LotExit>
  ),
};

import type { PropsWithChildren } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '../colors';
import { buildRoundedPath, mirrorX, parsePoints, type Side } from '../geometry';
import { Arrow, GapArrow, Route } from '../parts/arrows';
import { Shrubs } from '../parts/landmarks';
import { HaltMark, StopBar, WarningMark } from '../parts/marks';
import { Box, Icon, Stroke } from '../parts/primitives';
import { Asphalt, Block, CentreLine, Roadside, Roadways, StopLine, Street } from '../parts/roads';
import { RailwaySign, StopSign } from '../parts/signs';
import { Car, OtherCar, SchoolBus, Streetcar } from '../parts/vehicles';
import type { Scenes } from '../scene';

/** The learner's lane is at x = 86. */
function CloseStreet({ children }: PropsWithChildren) {
  return (
    <Street left={22} right={108}>
      {children}
    </Street>
  );
}

/** `CloseStreet` where it meets a cross street. */
function Approach({ children }: PropsWithChildren) {
  return (
    <Asphalt>
      <Block right={22} top={40} />
      <Block left={108} top={40} />
      <CentreLine d="M65 52v68M0 14h18M112 14h48" />
      {children}
    </Asphalt>
  );
}

function StoppedCar({ y }: { y: number }) {
  return <Car x={86} y={y} scale={1.15} lights="brake" />;
}

function Crosswalk() {
  return (
    <>
      <Stroke d="M27 34h78" width={34} dash="6 6" opacity={0.85} />
      <Box x={66} y={33} width={34} height={46} radius={10} color={colors.road} />
      <Icon name="walk" x={66} y={33} size={46} color={colors.route} />
    </>
  );
}

function drawCurve(side: Side) {
  const centre = `${mirrorX(56, side)},130 ${mirrorX(56, side)},38 ${mirrorX(170, side)},38`;
  return (
    <>
      <Roadways roadways={[{ points: centre, width: 52, radius: 66 }]} />
      <CentreLine d={buildRoundedPath(parsePoints(centre), 66)} />
      <Shrubs x={mirrorX(128, side)} y={96} />
      {side === 'right' ? (
        <Route points="69,103 69,51 136,51" radius={50} />
      ) : (
        <Route points="117,103 117,25 26,25" radius={74} />
      )}
    </>
  );
}

export const hazardScenes: Scenes = {
  follow_curve_left: () => drawCurve('left'),
  follow_curve_right: () => drawCurve('right'),
  move_away_from_curb: () => (
    <Roadside>
      <Stroke d="M114 20v80" color={colors.red} width={6} />
      <Car x={98} y={60} scale={1.3} />
      <Arrow points="82,60 66,60" />
      <WarningMark x={139} y={58} />
    </Roadside>
  ),
  increase_following_distance: () => (
    <CloseStreet>
      <OtherCar x={86} y={19} />
      <GapArrow x={86} top={38} bottom={82} />
      <Car x={86} y={101} />
      <Shrubs x={136} y={40} />
    </CloseStreet>
  ),
  watch_for_pedestrian: () => (
    <CloseStreet>
      <Crosswalk />
      <Car x={86} y={96} scale={1.15} />
      <WarningMark x={135} y={34} scale={1.15} />
    </CloseStreet>
  ),
  stop_at_pedestrian_crossover: () => (
    <CloseStreet>
      <Crosswalk />
      <StopBar x={86} y={68} width={36} />
      <StoppedCar y={94} />
    </CloseStreet>
  ),
  stop_behind_line: () => (
    <Approach>
      <Box x={86} y={54} width={50} height={18} radius={6} color="none" outline={colors.route} />
      <Stroke d="M66 54h40" width={9} cap="butt" />
      <HaltMark x={137} y={70} scale={1.4} />
      <StoppedCar y={86} />
    </Approach>
  ),
  stop_fully_at_sign: () => (
    <Approach>
      <StopLine d="M65 54h41" />
      <StoppedCar y={78} />
      <StopSign x={134} y={74} scale={1.15} />
    </Approach>
  ),
  stop_with_gap_behind_car: () => (
    <CloseStreet>
      <Car x={86} y={19} color={colors.otherCar} lights="brake" />
      <GapArrow x={86} top={42} bottom={80} />
      <Car x={86} y={98} lights="brake" />
    </CloseStreet>
  ),
  stop_for_school_bus: () => (
    <CloseStreet>
      <SchoolBus x={86} y={31} />
      <StopSign x={51} y={32} scale={0.68} />
      <StopBar x={86} y={73} width={36} />
      <StoppedCar y={97} />
    </CloseStreet>
  ),
  stop_behind_streetcar: () => (
    <Street left={6} centre={34} right={116}>
      <Stroke d="M48 0v120M62 0v120" color={colors.otherCar} width={1.6} />
      <Streetcar x={55} y={39} />
      <Icon name="walk" x={84} y={20} size={26} />
      <Icon name="walk" x={96} y={52} size={26} />
      <StopBar x={94} y={77} width={34} />
      <Car x={94} y={99} lights="brake" />
    </Street>
  ),
  stop_before_railway: () => (
    <CloseStreet>
      <Stroke d="M1 28h160" color={colors.wood} width={28} dash="5 6" />
      <Stroke d="M0 21h160M0 35h160" color={colors.curb} width={3} />
      <RailwaySign x={135} y={74} />
      <StopBar x={86} y={64} width={36} />
      <StoppedCar y={90} />
    </CloseStreet>
  ),
  stop_before_sidewalk: () => (
    <Asphalt>
      <Block top={24} />
      <CentreLine d="M0 3h160" />
      <Path d="M56 22h48l-4 10v88h-40v-88z" fill={colors.driveway} />
      <Stroke d="M0 47h160" color={colors.curb} width={28} />
      <Stroke d="M-9 47h180" color={colors.concrete} width={25} dash="24 1.5" />
      <Icon name="shoe-print" x={28} y={47} size={20} color={colors.driveway} />
      <Icon name="shoe-print" x={131} y={47} size={20} color={colors.driveway} />
      <StopBar x={80} y={68} width={36} />
      <Car x={80} y={93} scale={1.15} lights="brake" />
    </Asphalt>
  ),
};

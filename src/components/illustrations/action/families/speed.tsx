import { Path } from 'react-native-svg';

import { colors } from '../colors';
import { Arrow } from '../parts/arrows';
import { Panel, Speedometer } from '../parts/controls';
import { House, Tree } from '../parts/landmarks';
import { WarningMark } from '../parts/marks';
import { Backdrop, Stroke } from '../parts/primitives';
import { HighwayShield, SchoolSign, SpeedSign } from '../parts/signs';
import { CarSideView } from '../parts/vehicles';
import type { Scenes } from '../scene';

function Horizon({ postXs }: { postXs: number[] }) {
  return (
    <Backdrop color={colors.sky}>
      <Path d="M0 100q80-12 160 0v20h-160z" fill={colors.shrub} />
      {postXs.map((x) => (
        <Stroke key={x} d={`M${x} 70v44`} color={colors.driveway} width={4} />
      ))}
    </Backdrop>
  );
}

function drawCityLimit(limit: number) {
  return (
    <>
      <Horizon postXs={[80]} />
      <House x={21} y={88} scale={0.75} />
      <Tree x={139} y={84} scale={0.75} />
      <SpeedSign x={80} y={52} scale={1.1} limit={limit} />
    </>
  );
}

function drawHighwayLimit(limit: number) {
  return (
    <>
      <Horizon postXs={[22, 112]} />
      <Path d="M50 94h14l44 26h-96z" fill={colors.road} />
      <Stroke d="M55 95l-12 25M59 95l15 25" width={1.4} dash="5 4" opacity={0.7} />
      <HighwayShield x={22} y={56} scale={1.1} />
      <SpeedSign x={112} y={52} scale={1.1} limit={limit} />
    </>
  );
}

export const speedScenes: Scenes = {
  city_speed_limit_forty: () => drawCityLimit(40),
  city_speed_limit_fifty: () => drawCityLimit(50),
  city_speed_limit_sixty: () => drawCityLimit(60),
  highway_speed_limit_ninety: () => drawHighwayLimit(90),
  highway_speed_limit_hundred: () => drawHighwayLimit(100),
  school_zone_limit_thirty: () => (
    <>
      <Horizon postXs={[41, 115]} />
      <SchoolSign x={41} y={54} scale={1.1} />
      <SpeedSign x={115} y={52} limit={30} />
    </>
  ),
  reduce_driving_speed: () => (
    <Panel>
      <Speedometer x={60} y={60} needleAngle={-75} color={colors.amber} />
      <Arrow points="131,32 131,74" width={9} color={colors.amber} />
    </Panel>
  ),
  increase_driving_speed: () => (
    <Panel>
      <Speedometer x={60} y={60} needleAngle={70} color={colors.green} />
      <Arrow points="131,88 131,46" width={9} color={colors.green} />
    </Panel>
  ),
  keep_current_speed: () => (
    <Panel>
      <Speedometer x={60} y={60} needleAngle={0} color={colors.blue} />
      <Stroke d="M119 51h25M119 69h25" color={colors.blue} width={9} />
    </Panel>
  ),
  slow_for_speed_bump: () => (
    <Backdrop color={colors.sky}>
      <Path d="M0 92h160v28h-160z" fill={colors.road} />
      <Path d="M92 92q28-32 56 0z" fill={colors.route} />
      <Path
        d="M101 92l7-13 7-2.5-7 15.5zM117 92l7-15.5 7 2-6 13.5zM133 92l4-9.5 5 3.5-2 6z"
        fill={colors.ink}
      />
      <CarSideView x={46} y={92} scale={1.1} />
      <WarningMark x={120} y={44} scale={1.3} />
    </Backdrop>
  ),
};

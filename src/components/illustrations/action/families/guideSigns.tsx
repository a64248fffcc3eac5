import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { colors } from '../colors';
import { movePoint } from '../geometry';
import { Backdrop, Box, Label, Placed, Stroke } from '../parts/primitives';
import { HighwayShield } from '../parts/signs';
import type { Scenes } from '../scene';

const COMPASS_ANGLES = { NORTH: 0, EAST: 90, SOUTH: 180, WEST: 270 };
type CompassPoint = keyof typeof COMPASS_ANGLES;

function Compass({ point }: { point: CompassPoint }) {
  const angle = COMPASS_ANGLES[point];
  const origin = { x: 0, y: 0 };
  return (
    <>
      <Circle r={31} fill={colors.ink} />
      <Placed {...origin} angle={angle}>
        <Path d="M0-13 7 4h-14z" fill={colors.route} />
        <Path d="M0 14 7 4h-14z" fill={colors.unlit} />
      </Placed>
      {Object.entries(COMPASS_ANGLES).map(([name, letterAngle]) => (
        <Label
          key={name}
          {...movePoint(origin, letterAngle, 21.5)}
          text={name.charAt(0)}
          size={name === point ? 15 : 9}
          color={name === point ? colors.route : colors.unlit}
        />
      ))}
    </>
  );
}

function drawGuideSign(route: string, destination: string, emblem: ReactElement) {
  return (
    <Backdrop color={colors.sky}>
      <Stroke d="M36 90v30M124 90v30" color={colors.driveway} width={5} />
      <Box x={80} y={55} width={148} height={92} radius={9} color={colors.signGreen} />
      <Box x={80} y={55} width={141} height={85} radius={6} color="none" outline={colors.white} />
      <HighwayShield x={46} y={44} scale={1.6} route={route} />
      <Label x={46} y={83} text={destination} size={15} />
      <Placed x={114} y={55}>
        {emblem}
      </Placed>
    </Backdrop>
  );
}

function drawCompassSign(route: string, point: CompassPoint) {
  return drawGuideSign(route, point, <Compass point={point} />);
}

export const guideSignScenes: Scenes = {
  highway_take_401_east: () => drawCompassSign('401', 'EAST'),
  highway_take_401_west: () => drawCompassSign('401', 'WEST'),
  highway_take_parkway_north: () => drawCompassSign('PKWY', 'NORTH'),
  highway_take_parkway_south: () => drawCompassSign('PKWY', 'SOUTH'),
  highway_take_qew_toronto: () =>
    drawGuideSign(
      'QEW',
      'Toronto',
      <>
        <Path d="M0-37l1.5 20h-3zM-2-10h4l4 42h-12z" fill={colors.white} />
        <Box y={-13} width={15} height={7} radius={3.5} color={colors.white} />
        <Path d="M-28 32a10 11 0 0 1 20 0zM9 32v-24h9v24zM20 32v-15h9v15z" fill={colors.glass} />
      </>,
    ),
  highway_take_qew_niagara: () =>
    drawGuideSign(
      'QEW',
      'Niagara',
      <>
        <Path d="M-28-18h56v42h-56z" fill={colors.wood} />
        <Path d="M-26-26h34q14 0 14 16v34h-42v-34q0-7-6-8z" fill={colors.blue} />
        <Stroke d="M-16-21q5 2 5 11v22M-5-21q6 2 6 11v15M7-21q6 2 6 11v22" />
        <Stroke d="M-22 24h.1M-11 21h.1M0 24h.1M11 21h.1M22 24h.1" width={15} />
      </>,
    ),
};

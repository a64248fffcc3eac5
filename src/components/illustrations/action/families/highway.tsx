import type { PropsWithChildren } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '../colors';
import { mirrorX, type Direction, type Side } from '../geometry';
import { Arrow, GapArrow, Route } from '../parts/arrows';
import { Speedometer } from '../parts/controls';
import { CrossMark, Ordinal } from '../parts/marks';
import { Icon, Mirrored, Stroke } from '../parts/primitives';
import { Asphalt, Block, CentreLine, LaneLine, Roadways, type Roadway } from '../parts/roads';
import { HighwayShield, TextSign } from '../parts/signs';
import { Car, OtherCar, Truck } from '../parts/vehicles';
import type { Scenes } from '../scene';

/** Lanes at x = 16, 39 and 62, with `ramps` on the right. */
function Highway({ ramps = [], children }: PropsWithChildren<{ ramps?: Roadway[] }>) {
  return (
    <>
      <Roadways roadways={[{ points: '38,0 38,120', width: 76 }, ...ramps]} />
      <CentreLine d="M4 0v120" />
      <LaneLine d="M27 0v120M50 0v120" />
      {children}
    </>
  );
}

const EXIT_RAMP = { points: '62,130 62,76 176,4', width: 27 };
const ENTRANCE_RAMP = { points: '136,140 88,92 88,56 62,16 62,0', width: 26 };
const EXIT_YS = { 1: 84, 2: 54, 3: 24 };
const EXIT_ORDINALS = [1, 2, 3] as const;

function buildNumberedRamps(): Roadway[] {
  return Object.values(EXIT_YS).map((y) => ({
    points: `64,${y + 24} 64,${y} 170,${y - 14}`,
    width: 18,
    radius: 22,
  }));
}

function drawNumberedExit(exit: 1 | 2 | 3) {
  const y = EXIT_YS[exit];
  return (
    <Highway ramps={buildNumberedRamps()}>
      {EXIT_ORDINALS.map((value) => (
        <Ordinal
          key={value}
          x={143}
          y={EXIT_YS[value] - 10}
          value={value}
          isActive={value === exit}
        />
      ))}
      <Route points={`63,106 63,${y} 114,${y - 6.5}`} scale={0.85} />
    </Highway>
  );
}

/** A city street that passes under the highway, with an entrance ramp on `side`. */
function Interchange({ side, children }: PropsWithChildren<{ side: Side }>) {
  const ramp = `80,84 ${mirrorX(140, side)},70 ${mirrorX(140, side)},20`;
  return (
    <>
      <Roadways
        roadways={[
          { points: '80,0 80,120', width: 50 },
          { points: ramp, width: 25, radius: 26 },
        ]}
      />
      <CentreLine d="M80 0v120" />
      <Path d="M0 0h160v37h-160z" fill={colors.ink} opacity={0.25} />
      <Roadways roadways={[{ points: '0,14 160,14', width: 34 }]} />
      <LaneLine d="M0 15h160" />
      <Mirrored side={side}>
        <Path d="M127.5 42v-12h40q-15 1-15 12z" fill={colors.road} />
        <OtherCar x={30} y={23} angle={90} scale={0.7} />
        <OtherCar x={118} y={7} angle={90} scale={0.7} />
      </Mirrored>
      <HighwayShield x={80} y={17} scale={0.9} />
      {children}
    </>
  );
}

const RAMP_END_POINTS: Record<Direction, string> = {
  left: '104,88 104,25 60,25',
  right: '104,88 104,47 142,47',
  straight: '104,88 104,16',
};

function drawRampEnd(direction: Direction) {
  const ramp = { points: `20,142 104,112 104,${direction === 'straight' ? 0 : 36}`, width: 27 };
  return (
    <>
      <Roadways roadways={[{ points: '0,36 160,36', width: 44 }, ramp]} />
      <CentreLine d="M0 36h88M120 36h40" />
      <Roadways roadways={[{ points: '18,0 18,120', width: 44 }]} />
      <LaneLine d="M19 0v120" />
      <HighwayShield x={20} y={84} />
      <Route points={RAMP_END_POINTS[direction]} />
    </>
  );
}

function drawTransfer(side: Side, text: string, color: string) {
  const [fromX, toX] = [mirrorX(54, side), mirrorX(106, side)];
  return (
    <Asphalt>
      <Block right={6} />
      <Block left={154} />
      <Block left={73} right={87} bottom={46} />
      <Block left={73} right={87} top={92} />
      <CentreLine d="M10 0v120M91 0v42M91 96v24" />
      <LaneLine d="M39 0v120M121 0v120" />
      <Route points={`${fromX},104 ${fromX},80 ${toX},60 ${toX},41`} />
      <TextSign x={mirrorX(113, side)} y={16} text={text} width={86} color={color} />
    </Asphalt>
  );
}

export const highwayScenes: Scenes = {
  highway_take_ramp_right: () => (
    <Interchange side="right">
      <Route points="93,105 93,81 140,70 140,34" radius={24} scale={0.9} />
    </Interchange>
  ),
  highway_take_ramp_left: () => (
    <Interchange side="left">
      <Route points="93,105 93,84 20,71 20,34" radius={24} scale={0.9} />
    </Interchange>
  ),
  highway_pass_entrance_ramp: () => (
    <Interchange side="right">
      <CrossMark x={133} y={66} scale={1.2} />
      <Route points="93,105 93,51" scale={0.9} />
    </Interchange>
  ),
  highway_take_this_exit: () => (
    <Highway ramps={[EXIT_RAMP]}>
      <Route points="66,78 84,61 128,34" />
      <Icon name="map-marker" x={98} y={24} size={36} color={colors.signRed} />
      <TextSign x={126} y={92} text="EXIT" width={42} scale={1.15} />
    </Highway>
  ),
  highway_exit_when_safe: () => (
    <Highway ramps={[EXIT_RAMP]}>
      <OtherCar x={39} y={36} />
      <Route points="62,103 62,76 134,30.5" radius={30} />
      <TextSign x={126} y={92} text="EXIT" width={42} scale={1.15} />
    </Highway>
  ),
  highway_take_next_exit: () => (
    <Highway ramps={[{ points: '62,90 62,46 176,6', width: 27 }]}>
      <Route points="62,103 62,46 132,21.5" radius={30} />
      <TextSign x={122} y={72} text="EXIT" width={42} scale={1.15} />
    </Highway>
  ),
  highway_slow_on_exit_ramp: () => (
    <Highway ramps={[{ points: '62,120 62,62 150,-10', width: 27 }]}>
      <Car x={98} y={33} angle={51} lights="brake" />
      <Speedometer x={108} y={88} scale={0.58} needleAngle={-75} color={colors.amber} />
      <Arrow points="146,68 146,96" width={6} color={colors.signRed} />
    </Highway>
  ),
  highway_match_traffic_speed: () => (
    <Highway ramps={[ENTRANCE_RAMP]}>
      <OtherCar x={39} y={62} />
      <OtherCar x={62} y={24} />
      <Stroke d="M35 81v12M43 81v12M58 43v12M66 43v12M84 88v10M92 88v10" opacity={0.5} />
      <Car x={88} y={69} />
      <Speedometer x={114} y={28} scale={0.52} needleAngle={70} color={colors.green} />
      <Arrow points="148,48 148,22" color={colors.signGreen} />
    </Highway>
  ),
  highway_merge_when_safe: () => (
    <Highway ramps={[ENTRANCE_RAMP]}>
      <OtherCar x={39} y={30} />
      <OtherCar x={62} y={103} />
      <Route points="99,103 88,88 88,62 62,40 62,18" />
      <HighwayShield x={132} y={40} scale={1.2} />
    </Highway>
  ),
  highway_increase_gap: () => (
    <Highway>
      <Truck x={63} y={22} scale={0.85} />
      <GapArrow x={63} top={46} bottom={88} />
      <Car x={63} y={105} scale={0.9} />
      <HighwayShield x={120} y={40} scale={1.2} />
    </Highway>
  ),
  highway_continue_without_exit: () => (
    <Highway ramps={buildNumberedRamps()}>
      {Object.values(EXIT_YS).map((y) => (
        <CrossMark key={y} x={116} y={y - 7} />
      ))}
      <Route points="63,106 63,17" scale={0.85} />
    </Highway>
  ),
  highway_take_first_exit: () => drawNumberedExit(1),
  highway_take_second_exit: () => drawNumberedExit(2),
  highway_take_third_exit: () => drawNumberedExit(3),
  highway_turn_left_at_ramp_end: () => drawRampEnd('left'),
  highway_turn_right_at_ramp_end: () => drawRampEnd('right'),
  highway_go_straight_at_ramp_end: () => drawRampEnd('straight'),
  highway_enter_express_lanes: () => drawTransfer('left', 'EXPRESS', colors.signGreen),
  highway_enter_collector_lanes: () => drawTransfer('right', 'COLLECTOR', colors.signBlue),
};

import { G, Path } from 'react-native-svg';

import { colors } from '../artworkColors';
import { Tower, Tree } from '../shapes/landscape';
import { GROUND_Y, LANE_EDGE_X, LaneDash, type SceneryDefinition, Strip } from './perspective';

type HouseProps = { x: number; color: string; roofColor: string };

/** A gabled house whose wall at `x` faces the road. */
function House({ x, color, roofColor }: HouseProps) {
  const wallX = Math.abs(x);
  const wall = { left: wallX, right: wallX, nearScale: 1, farScale: 0.8 };
  return (
    <G transform={`scale(${Math.sign(x)} 1)`}>
      <Strip {...wall} rightHeight={146} color={color} />
      <G opacity={0.16}>
        <Strip {...wall} rightHeight={146} color={colors.asphalt} />
      </G>
      <Strip {...wall} nearScale={0.93} farScale={0.87} rightHeight={62} color={roofColor} />
      <Strip
        {...wall}
        nearScale={0.95}
        farScale={0.85}
        leftHeight={92}
        rightHeight={126}
        color={colors.glass}
      />
      <Strip
        {...wall}
        left={wallX - 8}
        right={wallX + 55}
        farScale={0.78}
        leftHeight={140}
        rightHeight={196}
        color={roofColor}
      />
      <G transform={`translate(${wallX} ${GROUND_Y})`}>
        <Path d="M0 0v-146l55-48 55 48V0z" fill={color} />
        <Path d="M-8-140l63-56 63 56-5 5-58-51-58 51z" fill={colors.white} />
        <Path
          d="M17-128h28v38H17zM65-128h28v38H65zM17-64h76v38H17z"
          fill={colors.glass}
          stroke={colors.white}
          strokeWidth={4}
        />
        <Path
          d="M-6 2a14 14 0 0 1 22-14 16 16 0 0 1 28 2 10 10 0 0 1 12 12z"
          fill={colors.foliage}
        />
      </G>
    </G>
  );
}

const centreLineDash = <LaneDash x={-LANE_EDGE_X} color={colors.laneYellow} />;

export const STREET: SceneryDefinition = {
  cycleDurationMs: 3200,
  backdrop: (
    <>
      <Path
        d="M-110 0v-52h22v-20h20V0h14v-40h16V0h44v-58l18-8V0h6v-44h16v-34h22V0h8v-50h24V0z"
        fill={colors.skyline}
        opacity={0.45}
      />
      <Tower x={-30} y={0} scale={1.4} />
      <Path d="M-76 0v-34h18v12h14V0h24v-26h14v10H8v-16h14v12h14v-16h18V0z" fill={colors.skyline} />
      <Path d="M-180 0h360v210h-360z" fill={colors.lawn} />
      <Strip left={-226} right={110} color={colors.paleConcrete} />
      <Strip left={-184} right={70} color={colors.concrete} />
      <Strip left={-176} right={64} color={colors.road} />
    </>
  ),
  rows: [
    <>
      {centreLineDash}
      <House x={-262} color={colors.sandstone} roofColor={colors.brick} />
      <House x={168} color={colors.lightBlue} roofColor={colors.slate} />
    </>,
    <>
      {centreLineDash}
      <Tree x={-246} y={GROUND_Y} scale={1.1} color={colors.autumnFoliage} />
      <Tree x={200} y={GROUND_Y} scale={2.1} />
    </>,
    <>
      {centreLineDash}
      <House x={-262} color={colors.brick} roofColor={colors.slate} />
      <House x={168} color={colors.sandstone} roofColor={colors.brick} />
    </>,
    <>
      {centreLineDash}
      <Tree x={-310} y={GROUND_Y} scale={2.2} color={colors.darkFoliage} />
      <Tree x={140} y={GROUND_Y} scale={0.95} color={colors.lightFoliage} />
    </>,
  ],
};

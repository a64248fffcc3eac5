import { Path } from 'react-native-svg';

import { colors } from '../artworkColors';
import { Conifer, Tower, Tree } from '../shapes/landscape';
import { GROUND_Y, LANE_EDGE_X, LaneDash, type SceneryDefinition, Strip } from './perspective';

const GUARDRAIL_X = 112;
const MEDIAN_X = -312;

const laneDashesAndPost = (
  <>
    <LaneDash x={-LANE_EDGE_X} color={colors.white} />
    <LaneDash x={-3 * LANE_EDGE_X} color={colors.white} />
    <Path d={`M${GUARDRAIL_X} ${GROUND_Y}v-26h4v26z`} fill={colors.slate} />
  </>
);

export const HIGHWAY: SceneryDefinition = {
  cycleDurationMs: 1500,
  backdrop: (
    <>
      <Tower x={-14} y={0} scale={0.52} />
      <Path d="M-40 0v-20h9v-6h9V0h16v-24h9v8h7v-12h10V0z" fill={colors.skyline} />
      <Path
        d="M-180 0v-52q50-22 96 16Q-50-8-10 0h20q44-10 76-38 44-34 94-22V0z"
        fill={colors.skyline}
        opacity={0.5}
      />
      <Path d="M-180 1v-24q70-20 170 24h20q90-40 170-30V1z" fill={colors.lightFoliage} />
      <Path d="M-180 0h360v210h-360z" fill={colors.lawn} />
      <Strip left={MEDIAN_X} right={GUARDRAIL_X - 6} color={colors.slate} />
      <Strip left={-5 * LANE_EDGE_X} right={LANE_EDGE_X} color={colors.road} />
      <Strip left={-5 * LANE_EDGE_X - 4} right={-5 * LANE_EDGE_X + 4} color={colors.laneYellow} />
      <Strip left={LANE_EDGE_X - 2} right={LANE_EDGE_X + 2} color={colors.white} />
      <Strip left={MEDIAN_X} right={MEDIAN_X} rightHeight={22} color={colors.concrete} />
      <Strip
        left={GUARDRAIL_X}
        right={GUARDRAIL_X}
        leftHeight={12}
        rightHeight={25}
        color={colors.paleConcrete}
      />
    </>
  ),
  rows: [
    <>
      {laneDashesAndPost}
      <Conifer x={-520} y={GROUND_Y} scale={2} />
      <Conifer x={230} y={GROUND_Y} scale={1.9} />
    </>,
    <>
      {laneDashesAndPost}
      <Tree x={-600} y={GROUND_Y} scale={1.7} />
      <Conifer x={330} y={GROUND_Y} scale={1.7} color={colors.foliage} />
    </>,
    <>
      {laneDashesAndPost}
      <Conifer x={-480} y={GROUND_Y} scale={1.6} color={colors.foliage} />
      <Conifer x={215} y={GROUND_Y} scale={1.5} />
    </>,
    <>
      {laneDashesAndPost}
      <Conifer x={-660} y={GROUND_Y} scale={2.2} />
      <Tree x={205} y={GROUND_Y} scale={1.15} color={colors.autumnFoliage} />
    </>,
  ],
};

import { G, Path, Rect } from 'react-native-svg';

import { colors } from '../artworkColors';
import { Tree } from '../shapes/landscape';
import { CarSide } from '../shapes/vehicles';
import { GROUND_Y, LANE_EDGE_X, LaneDash, type SceneryDefinition, Strip } from './perspective';

const STALL_LENGTH = 140;
const LEFT_STALL_X = -150;
const RIGHT_STALL_X = 66;

/** A stall that extends away from the aisle at `x`. Without `carColor` it is vacant. */
function Stall({ x, carColor }: { x: number; carColor?: string }) {
  const entranceX = Math.abs(x);
  return (
    <G transform={`scale(${Math.sign(x)} 1)`}>
      <Strip
        left={entranceX}
        right={entranceX + STALL_LENGTH}
        nearScale={1.1}
        farScale={1.08}
        color={colors.paleConcrete}
      />
      {carColor && (
        <CarSide x={entranceX + STALL_LENGTH / 2} y={GROUND_Y} scale={1.05} color={carColor} />
      )}
    </G>
  );
}

const centreLineDash = <LaneDash x={-LANE_EDGE_X} color={colors.laneYellow} />;

export const PARKING_LOT: SceneryDefinition = {
  cycleDurationMs: 6000,
  backdrop: (
    <>
      <Path
        d="M-180 0v-22a18 18 0 0 1 32-6 20 20 0 0 1 36 6h224a20 20 0 0 1 36-6 18 18 0 0 1 32 6V0z"
        fill={colors.lightFoliage}
      />
      <Rect x={-104} y={-34} width={208} height={34} fill={colors.sandstone} />
      <Rect x={-108} y={-38} width={216} height={6} rx={2} fill={colors.slate} />
      <Rect x={-36} y={-44} width={72} height={44} fill={colors.white} />
      <Rect x={-41} y={-50} width={82} height={11} rx={3} fill={colors.brandBlue} />
      <Path
        d="M-96-25h22v14h-22zM-68-25h22v14h-22zM46-25h22v14H46zM74-25h22v14H74zM-29-32h17V-6h-17zM-9-32H9V0H-9zM12-32h17V-6H12z"
        fill={colors.lightBlue}
      />
      <Path d="M-180 0h360v210h-360z" fill={colors.lawn} />
      <Strip
        left={LEFT_STALL_X - STALL_LENGTH - 20}
        right={RIGHT_STALL_X + STALL_LENGTH + 16}
        color={colors.concrete}
      />
      <Strip
        left={LEFT_STALL_X - STALL_LENGTH}
        right={RIGHT_STALL_X + STALL_LENGTH}
        color={colors.road}
      />
    </>
  ),
  rows: [
    <>
      {centreLineDash}
      <Stall x={LEFT_STALL_X} carColor={colors.otherCar} />
      <Stall x={RIGHT_STALL_X} carColor={colors.laneYellow} />
    </>,
    <>
      {centreLineDash}
      <Tree x={275} y={GROUND_Y} scale={1.7} />
      <Stall x={LEFT_STALL_X} carColor={colors.green} />
      <Stall x={RIGHT_STALL_X} />
    </>,
    <>
      {centreLineDash}
      <Stall x={LEFT_STALL_X} />
      <Stall x={RIGHT_STALL_X} carColor={colors.brick} />
    </>,
    <>
      {centreLineDash}
      <Tree x={-360} y={GROUND_Y} scale={1.8} color={colors.darkFoliage} />
      <Stall x={LEFT_STALL_X} carColor={colors.white} />
      <Stall x={RIGHT_STALL_X} carColor={colors.otherCar} />
    </>,
  ],
};

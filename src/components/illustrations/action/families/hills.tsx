import type { PropsWithChildren } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '../colors';
import { Arrow } from '../parts/arrows';
import { Backdrop, Box, Placed, Stroke } from '../parts/primitives';
import { ParkingSign } from '../parts/signs';
import { CarSideView, SteeredCar } from '../parts/vehicles';
import type { Scenes } from '../scene';

type Slope = 'uphill' | 'downhill';

const SLOPE_ANGLE = 17;
const WHEEL_ANGLE = 38;

/** Children are drawn along the road surface, with the car at the origin. */
function Hill({ slope, carX, children }: PropsWithChildren<{ slope: Slope; carX: number }>) {
  return (
    <Backdrop color={colors.sky}>
      <Placed x={carX} y={72} angle={slope === 'uphill' ? -SLOPE_ANGLE : SLOPE_ANGLE}>
        <Path d="M-160-2h320v100h-320z" fill={colors.road} />
        {children}
        <CarSideView x={0} y={1} />
      </Placed>
    </Backdrop>
  );
}

function drawHillParking(slope: Slope) {
  return (
    <>
      <Hill slope={slope} carX={68}>
        <Arrow points="41,-18 64,-18" color={colors.amber} />
      </Hill>
      <ParkingSign x={slope === 'uphill' ? 22 : 138} y={22} scale={1.1} />
    </>
  );
}

function Curb({ d }: { d: string }) {
  return (
    <>
      <Stroke d={d} color={colors.otherCar} width={11} cap="butt" />
      <Stroke d={d} color={colors.white} width={11} dash="15 1.5" />
    </>
  );
}

function drawWheelPosition(slope: Slope, hasCurb: boolean) {
  // Ontario's rule: the wheels point left only uphill beside a curb, and right otherwise.
  const wheelAngle = slope === 'uphill' && hasCurb ? -WHEEL_ANGLE : WHEEL_ANGLE;
  return (
    <>
      <Hill slope={slope} carX={slope === 'uphill' ? 114 : 44}>
        <Path d="M-160 10h320v100h-320z" fill={hasCurb ? colors.curb : colors.foliageHighlight} />
        {hasCurb && <Curb d="M-160 14h320" />}
      </Hill>
      <Placed x={slope === 'uphill' ? 37 : 123} y={38}>
        <Box width={64} height={66} radius={8} color={colors.road} />
        <Path
          d="M17-33h7q8 0 8 8v50q0 8-8 8h-7z"
          fill={hasCurb ? colors.curb : colors.foliageHighlight}
        />
        {hasCurb && <Curb d="M21-33v66" />}
        <Box width={64} height={66} radius={8} color="none" outline={colors.white} />
        <SteeredCar x={-8} y={9} scale={1.35} wheelAngle={wheelAngle} />
        <Placed x={-8} y={-14} angle={Math.sign(wheelAngle) * 60}>
          <Arrow points="0,1 0,-10" width={3.4} />
        </Placed>
      </Placed>
    </>
  );
}

export const hillScenes: Scenes = {
  park_uphill: () => drawHillParking('uphill'),
  park_downhill: () => drawHillParking('downhill'),
  park_uphill_with_curb: () => drawWheelPosition('uphill', true),
  park_uphill_without_curb: () => drawWheelPosition('uphill', false),
  park_downhill_with_curb: () => drawWheelPosition('downhill', true),
  park_downhill_without_curb: () => drawWheelPosition('downhill', false),
};

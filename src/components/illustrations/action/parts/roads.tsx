import type { PropsWithChildren } from 'react';
import { Rect } from 'react-native-svg';

import { colors } from '../colors';
import { buildRoundedPath, CANVAS_HEIGHT, CANVAS_WIDTH, parsePoints } from '../geometry';
import { Backdrop, Stroke } from './primitives';

const OVERSCAN = 20;
const CURB_WIDTH = 2.5;

type BlockProps = { left?: number; top?: number; right?: number; bottom?: number };

/** Grass inside a curb, laid over asphalt. An omitted edge lies outside the canvas. */
export function Block({
  left = -OVERSCAN,
  top = -OVERSCAN,
  right = CANVAS_WIDTH + OVERSCAN,
  bottom = CANVAS_HEIGHT + OVERSCAN,
}: BlockProps) {
  return (
    <Rect
      x={left}
      y={top}
      width={right - left}
      height={bottom - top}
      rx={8}
      fill={colors.grass}
      stroke={colors.curb}
      strokeWidth={CURB_WIDTH}
    />
  );
}

export function Asphalt({ children }: PropsWithChildren) {
  return <Backdrop color={colors.road}>{children}</Backdrop>;
}

export function CentreLine({ d }: { d: string }) {
  return <Stroke d={d} color={colors.centreLine} width={1.3} cap="butt" />;
}

export function LaneLine({ d }: { d: string }) {
  return <Stroke d={d} width={1.4} dash="7 7" opacity={0.6} />;
}

export function StopLine({ d }: { d: string }) {
  return <Stroke d={d} width={2.5} opacity={0.75} cap="butt" />;
}

export type Roadway = { points: string; width: number; radius?: number };

/** Roads of any shape over grass. All curbs are drawn first, so that the roads join. */
export function Roadways({ roadways }: { roadways: Roadway[] }) {
  const drawLayer = (color: string, margin: number) =>
    roadways.map(({ points, width, radius = 30 }) => (
      <Stroke
        key={points}
        d={buildRoundedPath(parsePoints(points), radius)}
        color={color}
        width={width + margin}
        cap="butt"
      />
    ));
  return (
    <>
      {drawLayer(colors.curb, CURB_WIDTH * 2)}
      {drawLayer(colors.road, 0)}
    </>
  );
}

type StreetProps = PropsWithChildren<{ left: number; right: number; centre?: number }>;

/** A two-way street that runs up the canvas. */
export function Street({ left, right, centre = (left + right) / 2, children }: StreetProps) {
  return (
    <Asphalt>
      <Block right={left} />
      <Block left={right} />
      <CentreLine d={`M${centre} 0v120`} />
      {children}
    </Asphalt>
  );
}

/** A street with its travel lane at x = 62 and room to stop at the curb at x = 97. */
export function Roadside({ children }: PropsWithChildren) {
  return (
    <Street left={12} centre={45} right={113}>
      {children}
    </Street>
  );
}

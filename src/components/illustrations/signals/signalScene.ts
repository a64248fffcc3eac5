import type { ReactElement } from 'react';

import type { HAND_IMAGES } from './handImages';

export const SIGNAL_CANVAS = { width: 160, height: 120 } as const;

export type HandLayout = {
  pose: keyof typeof HAND_IMAGES;
  /** Centre and side length of the square image, in canvas units. */
  x: number;
  y: number;
  size: number;
  /** Clockwise, in degrees. */
  rotation?: number;
};

/** Layers from back to front. `background` and `foreground` are SVG content. */
export type SignalScene = {
  background?: ReactElement;
  hands: HandLayout[];
  foreground?: ReactElement;
};

import type { ReactElement } from 'react';

import type { Accent } from '../../../theme/tokens';

export type SpotScene = {
  /** Colours the disc behind the drawing. */
  accent: Accent;
  /** SVG content on a 160 by 120 canvas. */
  drawing: ReactElement;
};

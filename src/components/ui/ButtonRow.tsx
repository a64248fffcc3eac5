import type { ReactNode } from 'react';

import { spacing } from '../../theme/tokens';
import { TileRow } from './TileRow';

/** Puts buttons that have a `flex` side by side, or stacks them when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <TileRow gap={spacing.sm}>{children}</TileRow>;
}

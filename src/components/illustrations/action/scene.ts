import type { ReactElement } from 'react';

/** Maps an illustrationId to the function that draws it on the 160 x 120 canvas. */
export type Scenes = Record<string, () => ReactElement>;

import type { ReactElement } from 'react';

/** Draws one picture on the 160 x 120 canvas. */
export type Scene = () => ReactElement;

export const SCENES: Record<string, Scene> = {};

export const ILLUSTRATION_IDS: string[] = Object.keys(SCENES);

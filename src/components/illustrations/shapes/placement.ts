/** Canvas position of a shape's origin, and its scale. */
export type Placement = { x: number; y: number; scale?: number };

export function formatTransform({ x, y, scale = 1 }: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

/** The turn arrow of the logo and the app icons: one stroked path, centred on a square canvas. */
export const LOGO_GEOMETRY = {
  canvasSize: 100,
  cornerRadius: 26,
  arrowPath: 'M72 75V61a19 19 0 0 0-19-19H28M43 26 27 42l16 16',
  arrowStrokeWidth: 11,
} as const;

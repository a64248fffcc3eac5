import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { LOGO_GEOMETRY } from '../../src/components/illustrations/logoGeometry';
import { palette } from '../../src/theme/tokens';
import { PROJECT_DIRECTORY } from '../projectPaths';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/icons');
/** Android shows only the central 72 dp of a 108 dp adaptive layer. */
const ADAPTIVE_SCALE = 72 / 108;
const { canvasSize, cornerRadius, arrowPath, arrowStrokeWidth } = LOGO_GEOMETRY;

function drawBackground(radius: number): string {
  return `<rect width="100%" height="100%" rx="${radius}" fill="${palette.brandBlue}"/>`;
}

function drawArrow(color: string, scale = 1): string {
  const offset = (canvasSize * (1 - scale)) / 2;
  return `<path d="${arrowPath}" transform="translate(${offset} ${offset}) scale(${scale})"
    fill="none" stroke="${color}" stroke-width="${arrowStrokeWidth}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

function writeIcon(fileName: string, pixelSize: number, layers: string[]): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="0 0 ${canvasSize} ${canvasSize}">${layers.join('')}</svg>`;
  const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.asPng());
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeIcon('icon.png', 1024, [drawBackground(0), drawArrow(palette.laneYellow)]);
writeIcon('adaptive_foreground.png', 1024, [drawArrow(palette.laneYellow, ADAPTIVE_SCALE)]);
writeIcon('adaptive_monochrome.png', 1024, [drawArrow(palette.white, ADAPTIVE_SCALE)]);
writeIcon('notification.png', 96, [drawArrow(palette.white, 1.4)]);
writeIcon('splash.png', 1024, [drawBackground(cornerRadius), drawArrow(palette.laneYellow)]);

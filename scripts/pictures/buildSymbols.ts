// Metro does not tree-shake @mdi/js, and an .svg asset cannot be drawn inside a scene,
// so the path data of the symbols in use is extracted from @mdi/svg.
import { readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'src/components/illustrations/action/symbolPaths.json';

const SYMBOL_NAMES = [
  'account-multiple',
  'bell',
  'bike',
  'bugle',
  'camera',
  'car-brake-parking',
  'car-defrost-front',
  'car-defrost-rear',
  'car-light-dimmed',
  'car-light-high',
  'cart',
  'engine',
  'eye',
  'fire-hydrant',
  'gas-station',
  'hand-back-right',
  'hazard-lights',
  'highway',
  'key-variant',
  'lightning-bolt',
  'lock',
  'lock-open-variant',
  'map-marker',
  'recycle',
  'seatbelt',
  'shoe-print',
  'steering',
  'video',
  'walk',
  'wiper',
  'wiper-wash',
];

function readSymbolPath(name: string): string {
  const filePath = require.resolve(`@mdi/svg/svg/${name}.svg`);
  const pathData = /<path d="([^"]+)"/.exec(readFileSync(filePath, 'utf8'))?.[1];
  if (!pathData) throw new Error(`${filePath} has no <path> element with a d attribute`);
  return pathData;
}

const symbolPaths = Object.fromEntries(SYMBOL_NAMES.map((name) => [name, readSymbolPath(name)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(symbolPaths, null, 2)}\n`);
console.log(`Wrote ${SYMBOL_NAMES.length} symbols to ${OUTPUT_PATH}`);

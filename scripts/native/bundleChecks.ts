export type BundleSummary = {
  platform: string;
  bytecodeByteCount: number;
  assetByteCount: number;
  /** The source map's `sources`, relative to the project root, such as `/src/App.tsx`. */
  sourcePaths: string[];
};

const BYTES_PER_MEGABYTE = 1_000_000;
const BYTECODE_LIMIT_BYTES = 6.5 * BYTES_PER_MEGABYTE;
const ASSET_LIMIT_BYTES = 45 * BYTES_PER_MEGABYTE;

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|packs)\/|\/node_modules\/react-native-web\//;
const ENTRY_PATH = '/index.ts';

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function checkLimit(label: string, byteCount: number, limitByteCount: number): string[] {
  return byteCount > limitByteCount
    ? [`${label}: ${formatMegabytes(byteCount)} exceeds ${formatMegabytes(limitByteCount)}`]
    : [];
}

export function findBundleViolations(bundle: BundleSummary): string[] {
  return [
    // If the path format changed, the pattern would match nothing and the check would pass.
    ...(bundle.sourcePaths.includes(ENTRY_PATH) ? [] : [`source map lacks ${ENTRY_PATH}`]),
    ...bundle.sourcePaths
      .filter((path) => FORBIDDEN_SOURCE_PATTERN.test(path))
      .map((path) => `forbidden source ${path}`),
    ...checkLimit('Hermes bytecode', bundle.bytecodeByteCount, BYTECODE_LIMIT_BYTES),
    ...checkLimit('assets', bundle.assetByteCount, ASSET_LIMIT_BYTES),
  ].map((violation) => `${bundle.platform} bundle: ${violation}`);
}

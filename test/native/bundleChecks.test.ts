import { findBundleViolations, type BundleSummary } from '../../scripts/native/bundleChecks';

const BUNDLE: BundleSummary = {
  platform: 'ios',
  bytecodeByteCount: 6_500_000,
  assetByteCount: 45_000_000,
  sourcePaths: ['/index.ts', '/src/screens/test/Result.tsx', '/node_modules/expo/src/dev/menu.ts'],
};

test('a bundle at both limits passes, whatever its nested directories are named', () => {
  expect(findBundleViolations(BUNDLE)).toEqual([]);
});

test.each([
  '/dev/index.ts',
  '/test/fakes/clock.ts',
  '/packs/fr/stop_1/male_slow.mp3',
  '/node_modules/react-native-web/dist/index.js',
])('the source %s is reported', (path) => {
  expect(findBundleViolations({ ...BUNDLE, sourcePaths: ['/index.ts', path] })).toEqual([
    `ios bundle: forbidden source ${path}`,
  ]);
});

test.each([
  [{ bytecodeByteCount: 6_510_000 }, 'Hermes bytecode: 6.51 MB exceeds 6.50 MB'],
  [{ assetByteCount: 46_000_000 }, 'assets: 46.00 MB exceeds 45.00 MB'],
  [{ sourcePaths: ['/home/ci/app/index.ts'] }, 'source map lacks /index.ts'],
])('%j is reported', (overrides, message) => {
  expect(findBundleViolations({ ...BUNDLE, ...overrides })).toEqual([`ios bundle: ${message}`]);
});

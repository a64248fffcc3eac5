import { join } from 'node:path';

import { findBundleViolations, formatMegabytes } from './bundleChecks';
import { findAndroidViolations, findIosViolations, mergePermissions } from './projectChecks';
import { readBundles } from './readBundles';
import { generateNativeProjects, readLibraryManifests } from './readNativeProjects';

const PROJECT_DIRECTORY = join(__dirname, '../..');

async function checkNativeBuild(): Promise<void> {
  const bundles = readBundles(join(PROJECT_DIRECTORY, 'dist/native'));
  const { appManifest, infoPlist, entitlements } = await generateNativeProjects(PROJECT_DIRECTORY);
  const libraryManifests = await readLibraryManifests(PROJECT_DIRECTORY);

  const permissions = mergePermissions([appManifest, ...libraryManifests]);
  console.log(['Android permissions:', ...permissions].join('\n  '));
  for (const { platform, bytecodeByteCount, assetByteCount } of bundles) {
    console.log(
      `${platform}: Hermes bytecode ${formatMegabytes(bytecodeByteCount)}, ` +
        `assets ${formatMegabytes(assetByteCount)}`,
    );
  }

  const violations = [
    ...findAndroidViolations(appManifest, libraryManifests),
    ...findIosViolations(infoPlist, entitlements),
    ...bundles.flatMap(findBundleViolations),
  ];
  if (violations.length > 0) throw new Error(violations.join('\n'));
  console.log('Native build checks passed.');
}

checkNativeBuild().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

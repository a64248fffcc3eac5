import { join } from 'node:path';

import { PROJECT_DIRECTORY } from '../projectPaths';
import { runScript } from '../runScript';
import { findBundleViolations, formatMegabytes } from './bundleChecks';
import { findAndroidViolations, findIosViolations, mergePermissions } from './projectChecks';
import { readBundles } from './readBundles';
import { generateNativeProjects, readLibraryManifests } from './readNativeProjects';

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

void runScript(checkNativeBuild);

import plist from '@expo/plist';
import { IOSConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Manifest, Plist } from './projectChecks';

type NativeProjects = { appManifest: Manifest; infoPlist: Plist; entitlements: Plist };

// Prebuild may rewrite the files. It only reads the directories.
const COPIED_FILES = ['app.config.ts', 'package.json'];
const LINKED_DIRECTORIES = ['assets', 'node_modules', 'plugins', 'src'];

const LIBRARY_MANIFEST_PATHS = [
  'android/src/main/AndroidManifest.xml',
  'ReactAndroid/src/main/AndroidManifest.xml',
];

async function readManifest(path: string): Promise<Manifest> {
  const { manifest } = await XML.readXMLAsync({ path });
  // An empty <manifest> element parses as a string.
  return typeof manifest === 'object' ? (manifest as Manifest) : {};
}

function readPlist(path: string): Plist {
  return plist.parse(readFileSync(path, 'utf8'));
}

/** Reads the manifests of installed npm packages. Those of Maven dependencies need Gradle. */
export function readLibraryManifests(projectDirectory: string): Promise<Manifest[]> {
  const lockfile: { packages: Record<string, unknown> } = JSON.parse(
    readFileSync(join(projectDirectory, 'package-lock.json'), 'utf8'),
  );
  const manifestPaths = Object.keys(lockfile.packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .flatMap((packagePath) =>
      LIBRARY_MANIFEST_PATHS.map((path) => join(projectDirectory, packagePath, path)),
    );
  return Promise.all(manifestPaths.filter((path) => existsSync(path)).map(readManifest));
}

/** Runs `expo prebuild` in a temporary directory, so that the work tree is unchanged. */
export async function generateNativeProjects(projectDirectory: string): Promise<NativeProjects> {
  const directory = mkdtempSync(join(tmpdir(), 'clearturn-prebuild-'));
  try {
    for (const name of COPIED_FILES) {
      copyFileSync(join(projectDirectory, name), join(directory, name));
    }
    for (const name of LINKED_DIRECTORIES) {
      symlinkSync(join(projectDirectory, name), join(directory, name), 'junction');
    }
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
      cwd: directory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
      stdio: 'inherit',
    });

    const entitlementsPath = IOSConfig.Entitlements.getEntitlementsPath(directory);
    return {
      appManifest: await readManifest(join(directory, 'android/app/src/main/AndroidManifest.xml')),
      infoPlist: readPlist(IOSConfig.Paths.getInfoPlistPath(directory)),
      entitlements: entitlementsPath === null ? {} : readPlist(entitlementsPath),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

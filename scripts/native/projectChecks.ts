import { USED_ANDROID_PERMISSIONS } from '../../plugins/androidPermissions';

type XmlElement = { $: Record<string, string | undefined> };

/** The parts of a parsed AndroidManifest.xml that the checks read. */
export type Manifest = {
  'uses-permission'?: XmlElement[];
  'uses-permission-sdk-23'?: XmlElement[];
  application?: (XmlElement & { service?: XmlElement[] })[];
};

export type Plist = Record<string, unknown>;

// App Store review requires the speech text of any app that links the Speech framework.
const IOS_USAGE_KEYS = ['NSMicrophoneUsageDescription', 'NSSpeechRecognitionUsageDescription'];

/** Returns the sorted permissions that Gradle's manifest merger would keep. */
export function mergePermissions(manifests: Manifest[]): string[] {
  const elements = manifests.flatMap((manifest) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const getName = (element: XmlElement) => element.$['android:name'] ?? '';
  const removedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

function compareNames(label: string, actualNames: string[], expectedNames: string[]): string[] {
  return [
    ...actualNames
      .filter((name) => !expectedNames.includes(name))
      .map((name) => `Unexpected ${label}: ${name}`),
    ...expectedNames
      .filter((name) => !actualNames.includes(name))
      .map((name) => `Missing ${label}: ${name}`),
  ];
}

export function findAndroidViolations(
  appManifest: Manifest,
  libraryManifests: Manifest[],
): string[] {
  const manifests = [appManifest, ...libraryManifests];
  const foregroundServiceNames = manifests
    .flatMap((manifest) => manifest.application?.[0]?.service ?? [])
    .filter((service) => service.$['android:foregroundServiceType'] !== undefined)
    .map((service) => service.$['android:name'] ?? '');
  const isBackupDisabled = appManifest.application?.[0]?.$['android:allowBackup'] === 'false';

  return [
    ...compareNames('Android permission', mergePermissions(manifests), USED_ANDROID_PERMISSIONS),
    ...compareNames('Android foreground service', foregroundServiceNames, []),
    ...(isBackupDisabled ? [] : ['android:allowBackup must be "false"']),
  ];
}

export function findIosViolations(infoPlist: Plist, entitlements: Plist): string[] {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const backgroundModes = [infoPlist.UIBackgroundModes ?? []].flat().map(String);

  return [
    ...compareNames('iOS usage description', usageKeys, IOS_USAGE_KEYS),
    ...compareNames('iOS background mode', backgroundModes, []),
    ...compareNames('iOS entitlement', Object.keys(entitlements), []),
  ];
}

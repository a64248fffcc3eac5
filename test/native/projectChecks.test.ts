import { USED_ANDROID_PERMISSIONS } from '../../plugins/androidPermissions';
import {
  findAndroidViolations,
  findIosViolations,
  type Manifest,
} from '../../scripts/native/projectChecks';

const CAMERA = { $: { 'android:name': 'android.permission.CAMERA' } };
const USED_PERMISSIONS = USED_ANDROID_PERMISSIONS.map((name) => ({ $: { 'android:name': name } }));
const APP_MANIFEST: Manifest = {
  'uses-permission': USED_PERMISSIONS,
  application: [{ $: { 'android:allowBackup': 'false' } }],
};
const INFO_PLIST = { NSMicrophoneUsageDescription: 'a', NSSpeechRecognitionUsageDescription: 'b' };

describe('Android', () => {
  test('the expected manifest passes', () => {
    expect(findAndroidViolations(APP_MANIFEST, [{}])).toEqual([]);
  });

  test('a permission that a library merges in is reported', () => {
    expect(findAndroidViolations(APP_MANIFEST, [{ 'uses-permission': [CAMERA] }])).toEqual([
      'Unexpected Android permission: android.permission.CAMERA',
    ]);
  });

  test('a blocked library permission passes', () => {
    const removal = { $: { ...CAMERA.$, 'tools:node': 'remove' } };
    const manifest = { ...APP_MANIFEST, 'uses-permission': [...USED_PERMISSIONS, removal] };

    expect(findAndroidViolations(manifest, [{ 'uses-permission': [CAMERA] }])).toEqual([]);
  });

  test('a missing permission is reported', () => {
    const manifest = { ...APP_MANIFEST, 'uses-permission': USED_PERMISSIONS.slice(1) };

    expect(findAndroidViolations(manifest, [])).toEqual([
      `Missing Android permission: ${USED_ANDROID_PERMISSIONS[0]}`,
    ]);
  });

  test('a foreground service is reported', () => {
    const $ = { 'android:name': 'AudioService', 'android:foregroundServiceType': 'mediaPlayback' };

    expect(
      findAndroidViolations(APP_MANIFEST, [{ application: [{ $: {}, service: [{ $ }] }] }]),
    ).toEqual(['Unexpected Android foreground service: AudioService']);
  });

  test('backup, which is on by default, is reported', () => {
    expect(findAndroidViolations({ ...APP_MANIFEST, application: [{ $: {} }] }, [])).toEqual([
      'android:allowBackup must be "false"',
    ]);
  });
});

describe('iOS', () => {
  test('the expected property lists pass', () => {
    expect(findIosViolations(INFO_PLIST, {})).toEqual([]);
  });

  test.each([
    [{ ...INFO_PLIST, UIBackgroundModes: ['audio'] }, {}, 'Unexpected iOS background mode: audio'],
    [INFO_PLIST, { 'aps-environment': 'development' }, 'Unexpected iOS entitlement'],
    [{ ...INFO_PLIST, NSCameraUsageDescription: 'c' }, {}, 'Unexpected iOS usage description'],
    [{ NSSpeechRecognitionUsageDescription: 'b' }, {}, 'Missing iOS usage description'],
  ])('%j with the entitlements %j is reported', (infoPlist, entitlements, message) => {
    expect(findIosViolations(infoPlist, entitlements)).toEqual([expect.stringContaining(message)]);
  });
});

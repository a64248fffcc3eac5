import { validateBuildEnvironment } from '../../plugins/buildEnvironment';

describe.each([
  ['an EAS production build', { EAS_BUILD: 'true', EAS_BUILD_PROFILE: 'production' }, 'prebuild'],
  ['an EAS preview build', { EAS_BUILD: 'true', EAS_BUILD_PROFILE: 'preview' }, 'prebuild'],
  ['a release variant in Xcode or Gradle', { NODE_ENV: 'production' }, 'export:embed'],
  ['a release variant from `npm run android`', { NODE_ENV: 'production' }, 'run:android'],
  ['a release variant from `npm run ios`', { NODE_ENV: 'production' }, 'run:ios'],
])('%s', (_, environment, command) => {
  const validateUrl = (url?: string) =>
    validateBuildEnvironment({ ...environment, EXPO_PUBLIC_PACK_MANIFEST_URL: url }, [command]);

  test.each([undefined, '', 'http://pack.invalid/manifest.json'])('rejects the URL %j', (url) => {
    expect(() => validateUrl(url)).toThrow('requires EXPO_PUBLIC_PACK_MANIFEST_URL');
  });

  test('accepts an HTTPS URL', () => {
    expect(() => validateUrl('https://pack.invalid/manifest.json')).not.toThrow();
  });
});

test.each([
  ['export', { NODE_ENV: 'production' }],
  ['prebuild', {}],
  ['export:embed', { NODE_ENV: 'development' }],
  ['prebuild', { EAS_BUILD: 'true', EAS_BUILD_PROFILE: 'development' }],
])('`expo %s` with %j needs no URL', (command, environment) => {
  expect(() => validateBuildEnvironment(environment, [command])).not.toThrow();
});

test('a crash report URL must be HTTPS in any build', () => {
  expect(() =>
    validateBuildEnvironment({ EXPO_PUBLIC_CRASH_REPORT_URL: 'http://crashes.invalid' }, []),
  ).toThrow('EXPO_PUBLIC_CRASH_REPORT_URL');
});

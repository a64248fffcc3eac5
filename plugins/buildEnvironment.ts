import { isHttpsUrl } from '../src/domain/httpsUrl';

type Environment = Record<string, string | undefined>;

/**
 * The Expo commands that bundle JavaScript into an app; Xcode and Gradle call the first. Each sets
 * NODE_ENV to `production` for a release variant. `export` and `prebuild` produce no app.
 */
const APP_BUILD_COMMANDS = ['export:embed', 'run:android', 'run:ios'];

function isReleaseBuild(environment: Environment, commandArguments: string[]): boolean {
  const isEasRelease =
    environment.EAS_BUILD === 'true' && environment.EAS_BUILD_PROFILE !== 'development';
  const isReleaseBundle =
    environment.NODE_ENV === 'production' &&
    APP_BUILD_COMMANDS.some((command) => commandArguments.includes(command));
  return isEasRelease || isReleaseBundle;
}

export function validateBuildEnvironment(
  environment: Environment,
  commandArguments: string[],
): void {
  const manifestUrl = environment.EXPO_PUBLIC_PACK_MANIFEST_URL;
  if (isReleaseBuild(environment, commandArguments) && !isHttpsUrl(manifestUrl)) {
    throw new Error(
      'A release build requires EXPO_PUBLIC_PACK_MANIFEST_URL to be the HTTPS URL of the French ' +
        `pack's manifest.json; received "${manifestUrl ?? ''}". See docs/release.md.`,
    );
  }

  const crashReportUrl = environment.EXPO_PUBLIC_CRASH_REPORT_URL;
  if (crashReportUrl && !isHttpsUrl(crashReportUrl)) {
    throw new Error(
      `EXPO_PUBLIC_CRASH_REPORT_URL must be an HTTPS URL or unset; received "${crashReportUrl}".`,
    );
  }
}

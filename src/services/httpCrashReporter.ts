import { createCrashReport, type AppDetails } from '../domain/crashReport';
import { isHttpsUrl } from '../domain/httpsUrl';
import type { CrashReporter } from './crashReporter';

/** Posts each distinct report once per launch, and nothing unless `reportUrl` is HTTPS. */
export function createHttpCrashReporter(
  reportUrl: string | null,
  appDetails: AppDetails,
): CrashReporter {
  const sentBodies = new Set<string>();

  async function postReport(error: unknown): Promise<void> {
    if (!isHttpsUrl(reportUrl)) return;
    const body = JSON.stringify(createCrashReport(error, appDetails));
    if (sentBodies.has(body)) return;

    sentBodies.add(body);
    await fetch(reportUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      credentials: 'omit',
      body,
    });
  }

  return {
    reportError(error) {
      // The app is usually offline, so a failed report is discarded.
      postReport(error).catch(() => undefined);
    },
  };
}

import type { CrashReporter } from '../services/crashReporter';

/** React Native's handler ends the process on a fatal error, which would cancel the request. */
export const FATAL_ERROR_DELAY_MS = 1000;

export function installGlobalErrorHandler(crashReporter: CrashReporter): void {
  const previousHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler((error: unknown, isFatal?: boolean) => {
    crashReporter.reportError(error);
    if (isFatal) {
      setTimeout(() => previousHandler(error, isFatal), FATAL_ERROR_DELAY_MS);
    } else {
      previousHandler(error, isFatal);
    }
  });
}

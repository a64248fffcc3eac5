export interface CrashReporter {
  /** Sends an anonymous report in the background. Never throws. */
  reportError(error: unknown): void;
}

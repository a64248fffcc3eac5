export type AppDetails = { appVersion: string; platform: string };

/** Has no error message, because a message can quote learner data. */
export type CrashReport = AppDetails & { errorType: string; stack: string };

const MAXIMUM_FRAME_COUNT = 50;

/** Matches `at name (location:line:column)`, as Hermes and V8 write it. */
const FRAME_PATTERN = /^\s+at (?:(.*?) \()?(?:address at )?(.+):(\d+):(\d+)\)?$/;

function getIdentifier(text: string | undefined, fallback: string): string {
  return text !== undefined && /^[\w$.<>]{1,100}$/.test(text) ? text : fallback;
}

function sanitizeFrame(line: string): string[] {
  const [, functionName, location, lineNumber, columnNumber] = FRAME_PATTERN.exec(line) ?? [];
  if (location === undefined) return [];

  const fileName = getIdentifier(/([^/\\?]*)(?:\?.*)?$/.exec(location)?.[1], 'unknown');
  return [
    `at ${getIdentifier(functionName, 'anonymous')} (${fileName}:${lineNumber}:${columnNumber})`,
  ];
}

function sanitizeStack({ stack = '', message }: Error): string {
  // The message goes first: one of its lines could have the format of a frame.
  return stack
    .replace(`: ${message}`, '')
    .split('\n')
    .flatMap(sanitizeFrame)
    .slice(0, MAXIMUM_FRAME_COUNT)
    .join('\n');
}

export function createCrashReport(
  error: unknown,
  { appVersion, platform }: AppDetails,
): CrashReport {
  const isError = error instanceof Error;
  return {
    errorType: isError ? getIdentifier(error.name, 'Error') : 'NonError',
    stack: isError ? sanitizeStack(error) : '',
    appVersion,
    platform,
  };
}

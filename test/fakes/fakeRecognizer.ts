/** Listens until the test calls `finish` with a scripted result. */
export function createFakeRecognizer() {
  let resolveResult = null;

  const recognizer = {
    isSupported: true,
    isDenied: false,
    startedLanguages: [],
    isListening: () => resolveResult !== null,
    isAvailable: async () => recognizer.isSupported,
    isPermissionDenied: async () => recognizer.isDenied,
    async start(language) {
      recognizer.startedLanguages.push(language);
      if (recognizer.isDenied) return { status: 'denied' };
      return new Promise((resolve) => (resolveResult = resolve));
    },
    stop: () => recognizer.finish({ status: 'timeout' }),
    cancel: () => recognizer.finish({ status: 'cancelled' }),
    finish(result) {
      resolveResult?.(result);
      resolveResult = null;
    },
  };
  return recognizer;
}

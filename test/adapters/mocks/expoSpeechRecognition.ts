import { EventEmitter } from 'node:events';

type PermissionStatus = 'undetermined' | 'granted' | 'denied';

function createState() {
  return {
    events: new EventEmitter(),
    installedLocales: ['en-AU', 'en-CA', 'en-US', 'es-MX', 'fr-FR'],
    /** iOS lists these as installed, then the patched `start` rejects them. */
    serverOnlyLocales: [] as string[],
    permission: 'undetermined' as PermissionStatus,
    promptAnswer: 'granted' as PermissionStatus,
    /** Android can prompt again after one refusal or an expired one-time grant. */
    canAskAgain: true,
    startDelayMs: 0,
    isMicrophoneOn: false,
  };
}

export const nativeSpeech = createState();

export function resetNativeSpeech() {
  Object.assign(nativeSpeech, createState());
}

export function emitResult(transcript: string, isFinal: boolean) {
  nativeSpeech.events.emit('result', { isFinal, results: transcript ? [{ transcript }] : [] });
}

export function emitError(error: string) {
  nativeSpeech.events.emit('error', { error });
}

export function emitEnd() {
  nativeSpeech.isMicrophoneOn = false;
  nativeSpeech.events.emit('end');
}

function getPermission() {
  const { permission, canAskAgain } = nativeSpeech;
  return { status: permission, granted: permission === 'granted', canAskAgain };
}

// It has no `requestPermissionsAsync`, which would also request speech authorisation on iOS.
export const ExpoSpeechRecognitionModule = {
  addListener(eventName: string, listener: () => void) {
    nativeSpeech.events.on(eventName, listener);
    return { remove: () => nativeSpeech.events.off(eventName, listener) };
  },
  getSupportedLocales: jest.fn(async (_options: object) => ({
    installedLocales: nativeSpeech.installedLocales,
  })),
  getMicrophonePermissionsAsync: jest.fn(async () => getPermission()),
  requestMicrophonePermissionsAsync: jest.fn(async () => {
    if (nativeSpeech.permission !== 'granted' && nativeSpeech.canAskAgain) {
      nativeSpeech.permission = nativeSpeech.promptAnswer;
    }
    return getPermission();
  }),
  start: jest.fn(({ lang }: { lang: string }) => {
    setTimeout(() => {
      if (nativeSpeech.serverOnlyLocales.includes(lang)) {
        emitError('service-not-allowed');
        emitEnd();
      } else {
        nativeSpeech.isMicrophoneOn = true;
        nativeSpeech.events.emit('audiostart');
      }
    }, nativeSpeech.startDelayMs);
  }),
  // The recognition service decides when the final result and `end` follow.
  stop: jest.fn(),
  abort: jest.fn(() => {
    setTimeout(() => {
      emitError('aborted');
      emitEnd();
    }, 1);
  }),
};

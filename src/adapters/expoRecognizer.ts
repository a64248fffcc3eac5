import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import pLimit from 'p-limit';

import type { TestLanguage } from '../domain/languages';
import type { RecognitionResult, Recognizer } from '../services/recognizer';
import { isAppInForeground } from './appState';
import { RecognitionSession, type EndCommand } from './recognitionSession';

type RecognitionRequest = { endCommand: EndCommand | null; session: RecognitionSession | null };

const PREFERRED_LOCALES: Record<TestLanguage, string[]> = {
  en: ['en-CA', 'en-US'],
  fr: ['fr-CA', 'fr-FR'],
};

/**
 * Returns the locales to try, best first. Android lists on-device models only, and none below
 * API 33, where recognition could use a server. iOS lists every locale; the patched module then
 * rejects those without an on-device model.
 */
async function findLocales(language: TestLanguage): Promise<string[]> {
  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return [
    ...new Set([
      ...PREFERRED_LOCALES[language].filter((locale) => installedLocales.includes(locale)),
      ...installedLocales.filter((locale) => locale.split(/[-_]/)[0] === language),
    ]),
  ];
}

async function recognizeSpeech(
  language: TestLanguage,
  request: RecognitionRequest,
): Promise<RecognitionResult> {
  const locales = await findLocales(language).catch(() => []);
  if (locales.length === 0) return { status: 'unavailable' };

  // Android pauses the activity for every permission request, even for a granted permission.
  const permission = await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync();
  if (request.endCommand !== null || !isAppInForeground()) return { status: 'cancelled' };
  if (!permission.granted) {
    // Speech authorisation is for Apple's servers, so request the microphone alone.
    const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
    if (!granted) return { status: 'denied' };
  }

  for (const locale of locales) {
    if (request.endCommand !== null) return { status: 'cancelled' };
    const result = await new Promise<RecognitionResult>((resolve) => {
      request.session = new RecognitionSession(resolve);
      request.session.start(locale);
    });
    request.session = null;
    if (result.status !== 'unavailable') return result;
  }
  return { status: 'unavailable' };
}

export function createExpoRecognizer(): Recognizer {
  // Native events carry no task id, so a task must end before the next one starts.
  const runExclusively = pLimit(1);
  let currentRequest: RecognitionRequest | null = null;
  let wasLastRequestDenied = false;

  function endCurrentRequest(command: EndCommand): void {
    if (currentRequest === null) return;
    currentRequest.endCommand = command;
    currentRequest.session?.requestEnd(command);
  }

  return {
    isAvailable: (language) =>
      findLocales(language).then(
        (locales) => locales.length > 0,
        () => false,
      ),
    isPermissionDenied: () =>
      ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync().then(
        // Android also reports `denied` for an expired one-time grant, which a prompt can renew.
        ({ status, canAskAgain }) => status === 'denied' && (!canAskAgain || wasLastRequestDenied),
        () => false,
      ),
    start(language) {
      endCurrentRequest('abort');
      const request: RecognitionRequest = { endCommand: null, session: null };
      currentRequest = request;
      return runExclusively(async () => {
        const result = await recognizeSpeech(language, request);
        wasLastRequestDenied = result.status === 'denied';
        return result;
      }).catch(() => ({ status: 'failed' }));
    },
    stop: () => endCurrentRequest('stop'),
    cancel: () => endCurrentRequest('abort'),
  };
}

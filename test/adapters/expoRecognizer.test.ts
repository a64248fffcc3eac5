import { createExpoRecognizer } from '../../src/adapters/expoRecognizer';
import { END_TIMEOUT_MS } from '../../src/adapters/recognitionSession';
import { RECOGNITION_TIMEOUT_MS, type Recognizer } from '../../src/services/recognizer';
import { mockAppState } from './mocks/appState';
import {
  emitEnd,
  emitError,
  emitResult,
  ExpoSpeechRecognitionModule as nativeModule,
  nativeSpeech,
  resetNativeSpeech,
} from './mocks/expoSpeechRecognition';

jest.mock('expo-speech-recognition', () => jest.requireActual('./mocks/expoSpeechRecognition'));

const EVENT_DELAY_MS = 20;

let recognizer: Recognizer;
let appState: ReturnType<typeof mockAppState>;

const flushEvents = () => jest.advanceTimersByTimeAsync(EVENT_DELAY_MS);
const getStartedLocales = () => nativeModule.start.mock.calls.map(([options]) => options.lang);

async function startListening() {
  const result = recognizer.start('en');
  await flushEvents();
  return { result };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetNativeSpeech();
  appState = mockAppState();
  recognizer = createExpoRecognizer();
});

// No outcome may leave the microphone on or leak a listener.
afterEach(async () => {
  recognizer.cancel();
  await flushEvents();
  expect(nativeSpeech.isMicrophoneOn).toBe(false);
  expect(nativeSpeech.events.eventNames()).toEqual([]);
  expect(appState.listeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

describe('on-device recognition', () => {
  test('is required, and the Canadian locale comes first', async () => {
    await startListening();

    expect(nativeModule.start.mock.calls).toEqual([
      [expect.objectContaining({ lang: 'en-CA', requiresOnDeviceRecognition: true })],
    ]);
  });

  test('is available with any installed locale of the language', async () => {
    nativeSpeech.installedLocales = ['en-IN', 'fry-NL'];

    expect(await recognizer.isAvailable('en')).toBe(true);
    expect(await recognizer.isAvailable('fr')).toBe(false);
  });

  test('with no installed locale, as below Android 13, nothing starts or prompts', async () => {
    nativeSpeech.installedLocales = [];

    expect(await recognizer.start('en')).toEqual({ status: 'unavailable' });
    expect(nativeModule.start).not.toHaveBeenCalled();
    expect(nativeSpeech.permission).toBe('undetermined');
  });

  test('is unavailable when the locale query rejects', async () => {
    const error = new Error('error_14');
    nativeModule.getSupportedLocales.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

    expect(await recognizer.isAvailable('en')).toBe(false);
    expect(await recognizer.start('en')).toEqual({ status: 'unavailable' });
  });

  test('skips an iOS locale that has no model', async () => {
    nativeSpeech.serverOnlyLocales = ['en-CA'];
    await startListening();

    expect(getStartedLocales()).toEqual(['en-CA', 'en-US']);
    expect(nativeSpeech.isMicrophoneOn).toBe(true);
  });

  test('is unavailable when no iOS locale has a model', async () => {
    nativeSpeech.serverOnlyLocales = nativeSpeech.installedLocales;
    const { result } = await startListening();

    expect(await result).toEqual({ status: 'unavailable' });
    expect(getStartedLocales()).toEqual(['en-CA', 'en-US', 'en-AU']);
  });
});

describe('microphone permission', () => {
  test('a refusal is reported and nothing starts', async () => {
    nativeSpeech.promptAnswer = 'denied';

    expect(await recognizer.start('en')).toEqual({ status: 'denied' });
    expect(await recognizer.isPermissionDenied()).toBe(true);
    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  test('an undetermined permission is not denied, and reading it does not prompt', async () => {
    expect(await recognizer.isPermissionDenied()).toBe(false);
    expect(nativeSpeech.permission).toBe('undetermined');
  });

  test('an expired one-time grant is not denied, and `start` renews it', async () => {
    nativeSpeech.permission = 'denied';

    expect(await recognizer.isPermissionDenied()).toBe(false);
    await startListening();
    expect(nativeSpeech.isMicrophoneOn).toBe(true);
  });

  test('a permanent refusal from an earlier launch is denied', async () => {
    Object.assign(nativeSpeech, { permission: 'denied', canAskAgain: false });

    expect(await recognizer.isPermissionDenied()).toBe(true);
  });

  test('a granted permission is not requested again', async () => {
    nativeSpeech.permission = 'granted';
    await startListening();

    expect(nativeModule.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
    expect(nativeSpeech.isMicrophoneOn).toBe(true);
  });

  test('the Android prompt, which backgrounds the app, does not cancel', async () => {
    nativeModule.requestMicrophonePermissionsAsync.mockImplementationOnce(async () => {
      appState.setState('background');
      return { status: 'granted', granted: true, canAskAgain: true };
    });
    await startListening();
    appState.setState('active');
    await flushEvents();

    expect(nativeSpeech.isMicrophoneOn).toBe(true);
  });

  test('a rejected request fails', async () => {
    nativeModule.requestMicrophonePermissionsAsync.mockRejectedValueOnce(new Error('No activity'));

    expect(await recognizer.start('en')).toEqual({ status: 'failed' });
  });
});

describe('result', () => {
  test('is the first final transcript', async () => {
    const { result } = await startListening();
    emitResult('lift', false);
    emitResult('left or right', true);
    emitResult(' right', true);
    emitEnd();

    expect(await result).toEqual({ status: 'recognized', transcript: 'left or right' });
  });

  test('is the last interim transcript when no final one arrives', async () => {
    const { result } = await startListening();
    emitResult('left or', false);
    emitResult('', true);
    emitError('no-speech');
    emitEnd();

    expect(await result).toEqual({ status: 'recognized', transcript: 'left or' });
  });

  test.each([
    ['no-speech', 'timeout'],
    ['speech-timeout', 'timeout'],
    ['not-allowed', 'denied'],
    ['language-not-supported', 'unavailable'],
    ['interrupted', 'cancelled'],
    ['audio-capture', 'failed'],
    ['busy', 'failed'],
    ['too-many-requests', 'failed'],
  ])('of the error %s is %s', async (error, status) => {
    nativeSpeech.installedLocales = ['en-US'];
    const { result } = await startListening();
    emitError(error);
    emitEnd();

    expect(await result).toEqual({ status });
  });

  test('of an error with no `end` event still arrives', async () => {
    const { result } = await startListening();
    emitError('audio-capture');
    await jest.advanceTimersByTimeAsync(END_TIMEOUT_MS + EVENT_DELAY_MS);

    expect(await result).toEqual({ status: 'failed' });
  });

  test('of a native `start` that throws is a failure', async () => {
    nativeModule.start.mockImplementationOnce(() => {
      throw new Error('React context lost');
    });

    expect(await recognizer.start('en')).toEqual({ status: 'failed' });
  });
});

describe('ending', () => {
  test('8 seconds of silence time out', async () => {
    const result = recognizer.start('en');
    await jest.advanceTimersByTimeAsync(RECOGNITION_TIMEOUT_MS - 1);
    expect(nativeModule.stop).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
    emitEnd();

    expect(await result).toEqual({ status: 'timeout' });
  });

  test('`stop` waits for the final transcript', async () => {
    const { result } = await startListening();
    recognizer.stop();
    await flushEvents();
    emitResult('thank you', true);
    emitEnd();

    expect(await result).toEqual({ status: 'recognized', transcript: 'thank you' });
  });

  test('a service that ignores `stop` is aborted, and the transcript is kept', async () => {
    const { result } = await startListening();
    emitResult('thank', false);
    recognizer.stop();
    await jest.advanceTimersByTimeAsync(END_TIMEOUT_MS + EVENT_DELAY_MS);

    expect(await result).toEqual({ status: 'recognized', transcript: 'thank' });
  });

  test.each([
    ['`cancel`', () => recognizer.cancel()],
    ['the background', () => appState.setState('background')],
  ])('%s discards the transcript', async (_, interrupt) => {
    const { result } = await startListening();
    emitResult('thank', false);
    interrupt();
    await flushEvents();

    expect(await result).toEqual({ status: 'cancelled' });
  });

  test('`cancel` before the prompt starts nothing', async () => {
    const result = recognizer.start('en');
    recognizer.cancel();

    expect(await result).toEqual({ status: 'cancelled' });
    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  test('the background during the locale query starts nothing', async () => {
    const result = recognizer.start('en');
    appState.setState('background');
    await flushEvents();

    expect(nativeModule.start).not.toHaveBeenCalled();
    expect(await result).toEqual({ status: 'cancelled' });
  });

  test('`cancel` during a slow native start turns the microphone off', async () => {
    nativeSpeech.startDelayMs = 500;
    const { result } = await startListening();
    recognizer.cancel();
    await jest.advanceTimersByTimeAsync(500);

    expect(await result).toEqual({ status: 'cancelled' });
    expect(nativeSpeech.isMicrophoneOn).toBe(false);
  });

  test('a second `start` cancels the first and is not ended by its events', async () => {
    const first = await startListening();
    const second = await startListening();
    emitResult('okay', true);
    emitEnd();

    expect(await first.result).toEqual({ status: 'cancelled' });
    expect(await second.result).toEqual({ status: 'recognized', transcript: 'okay' });
  });
});

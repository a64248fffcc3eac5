import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';

import { RECOGNITION_TIMEOUT_MS, type RecognitionResult } from '../services/recognizer';
import { subscribeToBackground } from './appState';

export type EndCommand = 'stop' | 'abort';

type FailureStatus = Exclude<RecognitionResult['status'], 'recognized'>;

/** The longest wait for the `end` event, which some native error paths never send. */
export const END_TIMEOUT_MS = 2000;

const STATUS_BY_ERROR: Partial<Record<ExpoSpeechRecognitionErrorCode, FailureStatus>> = {
  'no-speech': 'timeout',
  'speech-timeout': 'timeout',
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  interrupted: 'cancelled',
};

/** One native recognition task in one locale, from `start` to its `end` event. */
export class RecognitionSession {
  private transcript = '';
  private isTranscriptFinal = false;
  private failureStatus: FailureStatus | null = null;
  private isCapturing = false;
  private endCommand: EndCommand | null = null;
  private timer = setTimeout(() => this.requestEnd('stop'), RECOGNITION_TIMEOUT_MS);
  private readonly subscriptions = [
    ExpoSpeechRecognitionModule.addListener('audiostart', () => this.handleAudioStart()),
    ExpoSpeechRecognitionModule.addListener('result', (event) => this.handleResult(event)),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => this.handleError(error)),
    ExpoSpeechRecognitionModule.addListener('end', () => this.settle()),
    { remove: subscribeToBackground(() => this.requestEnd('abort')) },
  ];

  constructor(private readonly onSettled: (result: RecognitionResult) => void) {}

  start(locale: string): void {
    try {
      ExpoSpeechRecognitionModule.start({
        lang: locale,
        requiresOnDeviceRecognition: true,
        // Both platforms can end with interim results only.
        interimResults: true,
        maxAlternatives: 1,
      });
    } catch {
      this.failureStatus = 'failed';
      this.settle();
    }
  }

  requestEnd(command: EndCommand): void {
    if (this.endCommand === 'abort' || this.endCommand === command) return;
    this.endCommand = command;
    if (command === 'abort') this.failureStatus = 'cancelled';
    this.startEndTimeout();
    // iOS starts asynchronously: an earlier command would overtake it and leave the microphone on.
    if (this.isCapturing) ExpoSpeechRecognitionModule[command]();
  }

  private handleAudioStart(): void {
    this.isCapturing = true;
    if (this.endCommand !== null) ExpoSpeechRecognitionModule[this.endCommand]();
  }

  private handleResult({ results, isFinal }: ExpoSpeechRecognitionResultEvent): void {
    const transcript = results[0]?.transcript.trim();
    // iOS 18 can follow the final result with an empty one or a trailing fragment.
    if (!transcript || this.isTranscriptFinal) return;
    this.transcript = transcript;
    this.isTranscriptFinal = isFinal;
  }

  private handleError(errorCode: ExpoSpeechRecognitionErrorCode): void {
    // Only this class calls `abort`, so that error adds nothing.
    if (errorCode === 'aborted') return;
    this.failureStatus ??= STATUS_BY_ERROR[errorCode] ?? 'failed';
    this.startEndTimeout();
  }

  /** If `end` is overdue, aborts the task, then waits once more so that no late event leaks. */
  private startEndTimeout(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.timer = setTimeout(() => this.settle(), END_TIMEOUT_MS);
      ExpoSpeechRecognitionModule.abort();
    }, END_TIMEOUT_MS);
  }

  private settle(): void {
    clearTimeout(this.timer);
    this.subscriptions.forEach((subscription) => subscription.remove());
    const status = this.failureStatus ?? 'timeout';
    const isRecognized = this.transcript !== '' && status === 'timeout';
    this.onSettled(
      isRecognized ? { status: 'recognized', transcript: this.transcript } : { status },
    );
  }
}

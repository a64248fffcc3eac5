import type { TestLanguage } from '../domain/languages';

export const RECOGNITION_TIMEOUT_MS = 8000;

export type RecognitionResult =
  | { status: 'recognized'; transcript: string }
  | { status: 'timeout' | 'denied' | 'unavailable' | 'cancelled' | 'failed' };

/** Speech recognition that runs on the device or not at all. No method rejects. */
export interface Recognizer {
  isAvailable(language: TestLanguage): Promise<boolean>;
  /** Reads the microphone permission without prompting. */
  isPermissionDenied(): Promise<boolean>;
  /** Requests the microphone if needed, then listens for at most `RECOGNITION_TIMEOUT_MS`. */
  start(language: TestLanguage): Promise<RecognitionResult>;
  /** Ends listening; `start` resolves with what was heard. */
  stop(): void;
  /** Ends listening; `start` resolves as `cancelled`. */
  cancel(): void;
}

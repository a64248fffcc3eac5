import {
  RECOGNITION_TIMEOUT_MS,
  type RecognitionResult,
  type Recognizer,
} from '../../src/services/recognizer';
import { previewSettings } from '../previewSettings';

const SPEAKING_DURATION_MS = 1500;

/** Returns the transcript that is typed in the preview's controls. */
export function createBrowserRecognizer(): Recognizer {
  const getBehavior = () => previewSettings.getState().speechBehavior;
  let settle: ((result: RecognitionResult) => void) | undefined;

  function getResult(): RecognitionResult {
    const { speechBehavior, transcript } = previewSettings.getState();
    if (speechBehavior === 'transcript') return { status: 'recognized', transcript };
    return { status: speechBehavior === 'silence' ? 'timeout' : speechBehavior };
  }

  return {
    isAvailable: async () => getBehavior() !== 'unavailable',
    isPermissionDenied: async () => getBehavior() === 'denied',
    start: () =>
      new Promise((resolve) => {
        settle = resolve;
        if (getBehavior() === 'denied') return resolve(getResult());
        const delayMs = getBehavior() === 'silence' ? RECOGNITION_TIMEOUT_MS : SPEAKING_DURATION_MS;
        setTimeout(() => resolve(getResult()), delayMs);
      }),
    stop: () => settle?.(getResult()),
    cancel: () => settle?.({ status: 'cancelled' }),
  };
}

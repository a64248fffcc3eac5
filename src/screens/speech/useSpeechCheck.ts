import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { getPlainText, type Phrase } from '../../domain/content';
import type { TestLanguage } from '../../domain/languages';
import { scoreSpeech, type SpeechScore } from '../../domain/speechScore';
import { useProgressWriter } from '../../hooks/useProgress';
import { useServices } from '../../hooks/useRuntime';

/** A tap this soon after listening starts is the second half of a double tap, not a stop. */
export const STOP_GUARD_MS = 600;

export type SpeechState =
  | { status: 'ready' | 'listening' | 'timeout' | 'failed' | 'denied' | 'unavailable' }
  | { status: 'scored'; transcript: string; result: SpeechScore };

/** Listens for `phrase`, scores the transcript and stores the attempt. */
export function useSpeechCheck(phrase: Phrase, language: TestLanguage) {
  const { recognizer, audioPlayer, device, clock } = useServices();
  const writeProgress = useProgressWriter();
  const [state, setState] = useState<SpeechState>({ status: 'ready' });
  const listeningStartMs = useRef<number | null>(null);

  useEffect(() => {
    async function checkAccess() {
      const isAvailable = await recognizer.isAvailable(language);
      const isDenied = await recognizer.isPermissionDenied();
      setState((current) => {
        if (current.status === 'listening') return current;
        if (!isAvailable) return { status: 'unavailable' };
        if (isDenied) return { status: 'denied' };
        const wasBlocked = current.status === 'denied' || current.status === 'unavailable';
        return wasBlocked ? { status: 'ready' } : current;
      });
    }
    void checkAccess();
    // The background must not cancel here: Android reports its permission prompt as background.
    return device.subscribeToAppState((isForeground) => {
      if (isForeground) void checkAccess();
    });
  }, [recognizer, device, language]);

  useFocusEffect(useCallback(() => () => recognizer.cancel(), [recognizer]));

  function scoreTranscript(transcript: string) {
    const result = scoreSpeech(getPlainText(phrase, language), transcript, language);
    setState({ status: 'scored', transcript, result });
    device.playHaptic(result.passed ? 'success' : 'error');
    writeProgress((actions) =>
      actions.saveSpeakAttempt({
        id: device.createUuid(),
        phraseId: phrase.id,
        language,
        spokenAt: clock.getTimestamp(),
        transcript,
        score: result.score,
        isPassed: result.passed,
      }),
    );
  }

  async function startListening() {
    listeningStartMs.current = performance.now();
    audioPlayer.stop();
    setState({ status: 'listening' });
    const recognition = await recognizer.start(language);
    listeningStartMs.current = null;

    if (recognition.status === 'recognized') scoreTranscript(recognition.transcript);
    else setState({ status: recognition.status === 'cancelled' ? 'ready' : recognition.status });
  }

  function toggleListening() {
    if (listeningStartMs.current === null) void startListening();
    else if (performance.now() - listeningStartMs.current >= STOP_GUARD_MS) recognizer.stop();
  }

  return { state, toggleListening };
}

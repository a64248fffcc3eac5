import { INITIAL_PROGRESS } from '../../domain/mastery';
import { useHeardLanguage } from '../../hooks/useProfile';
import { useProgress, useProgressWriter } from '../../hooks/useProgress';
import { useServices } from '../../hooks/useRuntime';

/** Subscribes to one phrase, so a change to another phrase renders nothing. */
export function usePhraseProgress(phraseId: string) {
  const { device } = useServices();
  const language = useHeardLanguage();
  const writeProgress = useProgressWriter();
  const progress = useProgress(
    (state) => state.progressMaps[language].get(phraseId) ?? INITIAL_PROGRESS,
  );

  function toggleFlag(flag: 'isKnown' | 'isStarred') {
    const isSaved = writeProgress((actions) =>
      actions.setPhraseFlags(language, phraseId, { [flag]: !progress[flag] }),
    );
    if (isSaved) device.playHaptic('selection');
  }

  return { progress, toggleFlag };
}

import { useNavigation } from '@react-navigation/native';

import type { Speed, Voice } from '../domain/clip';
import type { TestLanguage } from '../domain/languages';
import { useClipPlayer } from './useClipPlayer';
import { useIsFrenchPlayable, useProfile } from './useProfile';

/** Omitted fields come from the profile. */
export type PlaybackRequest = {
  phraseId: string;
  language?: TestLanguage;
  voice?: Voice;
  speed?: Speed;
};

/** The state and the press handler of one play button. */
export function usePhrasePlayback(request: PlaybackRequest) {
  const profile = useProfile();
  const navigation = useNavigation();
  const isFrenchPlayable = useIsFrenchPlayable();
  const { activeClip, playClip, stopClip } = useClipPlayer();

  const {
    phraseId,
    language = profile.testLanguage,
    voice = profile.defaultVoice,
    speed = profile.defaultSpeed,
  } = request;
  const needsDownload = language === 'fr' && !isFrenchPlayable;
  const isPlaying = activeClip?.phraseId === phraseId;

  function togglePlayback() {
    if (needsDownload) navigation.navigate('FrenchPack');
    else if (isPlaying) stopClip();
    else void playClip({ phraseId, language, voice, speed });
  }

  return { isPlaying, needsDownload, togglePlayback };
}

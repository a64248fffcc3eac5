import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';

import { SpotPicture } from '../../components/illustrations/SpotPicture';
import { EnglishAudioBanner } from '../../components/phrase/EnglishAudioBanner';
import { MeaningNote } from '../../components/phrase/MeaningText';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { RiseIn } from '../../components/ui/RiseIn';
import { SPEEDS, type Speed } from '../../domain/clip';
import type { Wording } from '../../domain/content';
import { useClipPlayer } from '../../hooks/useClipPlayer';
import { useHeardLanguage, useProfile } from '../../hooks/useProfile';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { PhraseOverview } from '../learn/PhraseOverview';

const SPEED_BUTTONS = {
  normal: { icon: 'volume-2', labelKey: 'common.listen' },
  slow: { icon: 'snail', labelKey: 'common.slow' },
} as const;

/** Plays its phrase when it appears. */
export function LessonCard({ meaning, phrase }: Wording) {
  const styles = useStyles();
  const t = useTranslator();
  const isCompact = useIsCompact();
  const { defaultVoice: voice, defaultSpeed } = useProfile();
  const language = useHeardLanguage();
  const { activeClip, playClip } = useClipPlayer();

  const playPhrase = useCallback(
    (speed: Speed) => void playClip({ phraseId: phrase.id, language, voice, speed }),
    [playClip, phrase, language, voice],
  );
  useFocusEffect(useCallback(() => playPhrase(defaultSpeed), [playPhrase, defaultSpeed]));

  return (
    <>
      <EnglishAudioBanner heardLanguage={language} />
      <RiseIn style={styles.card}>
        {meaning.illustrationId === null && (
          <View style={styles.examiner}>
            <SpotPicture name="opening_statement" width={isCompact ? 136 : 264} />
          </View>
        )}
        <PhraseOverview meaning={meaning} phrase={phrase} language={language} />
        <ButtonRow>
          {SPEEDS.map((speed) => {
            const { icon, labelKey } = SPEED_BUTTONS[speed];
            const isPlaying = activeClip?.speed === speed;
            return (
              <Button
                key={speed}
                variant={isPlaying ? 'tinted' : 'outline'}
                isPill
                icon={isPlaying ? 'audio-lines' : icon}
                label={t(labelKey)}
                onPress={() => playPhrase(speed)}
                style={styles.button}
              />
            );
          })}
        </ButtonRow>
        <MeaningNote meaningId={meaning.id} />
      </RiseIn>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { gap: spacing.md },
  examiner: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: theme.surface,
  },
  button: { flex: 1 },
}));

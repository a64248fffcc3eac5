import { memo } from 'react';
import { View } from 'react-native';

import { Waveform } from '../../components/session/Waveform';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import type { Speed } from '../../domain/clip';
import { useIsCompact, useIsLargeText } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

type Props = {
  isPlaying: boolean;
  /** Plays at the default speed when `speed` is omitted. */
  onPlay: (speed?: Speed) => void;
};

export const SpeakerCard = memo(function SpeakerCard({ isPlaying, onPlay }: Props) {
  const styles = useStyles();
  const theme = useTheme();
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompact();
  return (
    <View style={styles.card}>
      {!isCompact && (
        <Touchable aria-label={t('common.play')} onPress={() => onPlay()} style={styles.speaker}>
          <Icon icon="volume-2" size={38} color="white" />
        </Touchable>
      )}
      <Waveform isPlaying={isPlaying} color={theme.primary.fill} />
      <View style={[styles.buttons, isLargeText && styles.wrapped]}>
        <Button
          variant="outline"
          isPill
          icon="rotate-ccw"
          label={t('session.replay')}
          onPress={() => onPlay()}
          testID="replay"
          style={styles.button}
        />
        <Button
          variant="outline"
          isPill
          icon="snail"
          label={t('common.slow')}
          onPress={() => onPlay('slow')}
          style={styles.button}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((theme) => ({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: theme.primary.tint,
  },
  speaker: {
    width: 88,
    height: 88,
    margin: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: theme.primary.solid,
    boxShadow: `0 0 0 12px ${theme.primary.fill}26`,
  },
  buttons: { maxWidth: '100%', flexDirection: 'row', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap', justifyContent: 'center' },
  button: { flexShrink: 1 },
}));

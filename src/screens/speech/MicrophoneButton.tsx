import { View } from 'react-native';

import { Waveform } from '../../components/session/Waveform';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { useIsCompact, useIsLargeText } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { palette, radius, spacing } from '../../theme/tokens';

const DIAMETERS = { compact: 52, regular: 88 };

type Props = { isListening: boolean; isRetry: boolean; onPress: () => void };

export function MicrophoneButton({ isListening, isRetry, onPress }: Props) {
  const styles = useStyles();
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompact() || isLargeText;
  const diameter = DIAMETERS[isCompact ? 'compact' : 'regular'];
  const hasWaveform = isListening && !isCompact;
  const idleLabel = t(isRetry ? 'speech.speakAgain' : 'speech.speak');

  // The accessibility label does not change on a tap: the microphone would hear the screen reader.
  return (
    <Touchable
      aria-label={t('speech.speak')}
      onPress={onPress}
      testID="microphone"
      style={[styles.button, isCompact && styles.compactButton]}
    >
      <View style={[styles.halo, isListening && styles.listeningHalo]}>
        <View
          style={[
            styles.circle,
            { minWidth: diameter, height: diameter },
            isListening && styles.listeningCircle,
            hasWaveform && styles.wideCircle,
          ]}
        >
          {hasWaveform ? (
            <Waveform isPlaying color={palette.white} />
          ) : (
            <Icon
              icon={isListening ? 'square-filled' : 'mic'}
              color="white"
              size={diameter * 0.42}
            />
          )}
        </View>
      </View>
      <AppText
        variant="small"
        weight="semibold"
        align={isCompact ? 'start' : 'center'}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {isListening ? t('speech.listening') : idleLabel}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  // Aligned to the start, so that a longer label does not move the circle.
  compactButton: { flexDirection: 'row', justifyContent: 'flex-start', paddingBottom: 0 },
  halo: { padding: spacing.sm, borderRadius: radius.full, backgroundColor: theme.primary.tint },
  listeningHalo: { backgroundColor: theme.error.tint },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: theme.primary.solid,
  },
  listeningCircle: { backgroundColor: theme.error.solid },
  wideCircle: { paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
}));

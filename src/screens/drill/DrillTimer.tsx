import { View } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { useReducedMotion } from 'react-native-reanimated';

import { Waveform } from '../../components/session/Waveform';
import { AppText } from '../../components/ui/AppText';
import { RESPONSE_WINDOW_MS } from '../../domain/drill';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useTheme } from '../../theme/ThemeContext';

type Props = { isClipPlaying: boolean; isWindowOpen: boolean };

/** Displays the response window. `useDrill` decides when it closes. */
export function DrillTimer({ isClipPlaying, isWindowOpen }: Props) {
  const theme = useTheme();
  const isCompact = useIsCompact();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden>
      <CountdownCircleTimer
        isPlaying={isWindowOpen}
        duration={RESPONSE_WINDOW_MS / 1000}
        // With reduced motion the ring steps once a second; 0 updates it on every frame.
        updateInterval={isMotionReduced ? 1 : 0}
        size={isCompact ? 124 : 200}
        strokeWidth={11}
        rotation="counterclockwise"
        colors={theme.primary.fill as ColorFormat}
        trailColor={theme.background as ColorFormat}
      >
        {({ remainingTime }) =>
          isClipPlaying ? (
            <Waveform isPlaying color={theme.primary.fill} />
          ) : (
            <AppText variant="display" language="en">
              {remainingTime}
            </AppText>
          )
        }
      </CountdownCircleTimer>
    </View>
  );
}

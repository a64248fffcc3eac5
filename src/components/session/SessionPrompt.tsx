import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Answer } from '../../domain/attempt';
import { useServices } from '../../hooks/useRuntime';
import { useIsCompact } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

type Props = {
  prompt: string;
  /** Its verdict replaces the prompt. */
  answer?: Answer;
  /** The screen reader waits while this is true, so that it does not speak over the clip. */
  isClipPlaying?: boolean;
  isCentered?: boolean;
};

export function SessionPrompt({ prompt, answer, isClipPlaying, isCentered }: Props) {
  const t = useTranslator();
  const { device } = useServices();
  const isCompact = useIsCompact();
  const element = useRef<View>(null);
  // A verdict keeps the height of a prompt that wrapped, so that the choices do not move.
  const [promptHeight, setPromptHeight] = useState(0);

  const incorrectKey = answer?.chosenId === null ? 'drill.timeUp' : 'session.incorrect';
  const verdict = answer?.isCorrect
    ? ({ icon: 'circle-check', color: 'success', text: t('session.correct') } as const)
    : answer && ({ icon: 'circle-x', color: 'error', text: t(incorrectKey) } as const);
  const text = verdict?.text ?? prompt;

  useEffect(() => {
    if (element.current && !isClipPlaying) device.moveAccessibilityFocus(element.current);
  }, [device, text, isClipPlaying]);

  return (
    <View
      ref={element}
      accessible
      role="heading"
      onLayout={({ nativeEvent }) => !verdict && setPromptHeight(nativeEvent.layout.height)}
      style={[styles.row, isCentered && styles.centered, verdict && { minHeight: promptHeight }]}
    >
      {verdict && <Icon icon={verdict.icon} color={verdict.color} size={isCompact ? 20 : 24} />}
      <AppText
        variant={isCompact ? 'body' : 'heading'}
        weight="bold"
        color={verdict?.color}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});

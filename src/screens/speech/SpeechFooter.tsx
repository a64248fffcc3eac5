import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useServices } from '../../hooks/useRuntime';
import { useIsCompact, useIsLargeText } from '../../hooks/useScreenSize';
import { useTranslator } from '../../i18n/TranslatorContext';
import { spacing } from '../../theme/tokens';
import { MicrophoneButton } from './MicrophoneButton';
import type { SpeechState } from './useSpeechCheck';

type Props = {
  state: SpeechState;
  isLastPhrase: boolean;
  onMicrophonePress: () => void;
  onNextPress: () => void;
};

export function SpeechFooter({ state, isLastPhrase, onMicrophonePress, onNextPress }: Props) {
  const t = useTranslator();
  const { device } = useServices();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const { status } = state;
  const isPassed = status === 'scored' && state.result.passed;
  const nextProps = {
    label: t(isLastPhrase ? 'common.done' : 'speech.nextPhrase'),
    onPress: onNextPress,
    testID: 'next-phrase',
  };

  if (status === 'unavailable') return <Button {...nextProps} />;
  if (status === 'denied') {
    return (
      <>
        <Button
          label={t('common.openSettings')}
          onPress={() => device.openSystemSettings()}
          testID="open-settings"
        />
        <Button variant="secondary" {...nextProps} />
      </>
    );
  }

  const microphoneButton = (
    <MicrophoneButton
      isListening={status === 'listening'}
      isRetry={status !== 'ready' && status !== 'listening' && !isPassed}
      onPress={onMicrophonePress}
    />
  );

  // One row leaves a short phone enough height for the phrase above its score.
  if (isCompact && !isLargeText) {
    return (
      <View style={styles.row}>
        <View style={styles.microphone}>{microphoneButton}</View>
        <IconButton
          icon={isLastPhrase ? 'check' : 'arrow-right'}
          isDirectional
          variant={isPassed ? 'solid' : 'tinted'}
          {...nextProps}
        />
      </View>
    );
  }

  return (
    <>
      {microphoneButton}
      <Button variant={isPassed ? 'primary' : 'secondary'} {...nextProps} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  microphone: { flex: 1 },
});

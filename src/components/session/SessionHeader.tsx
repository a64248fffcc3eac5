import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Header } from '../ui/Header';
import { PositionCounter } from '../ui/PositionCounter';
import { ProgressBar } from '../ui/ProgressBar';

type Props = {
  itemIndex: number;
  itemCount: number;
  /** Takes the progress bar's position. */
  title?: string;
  /** Spoken for the counter; "Question 1 of 10" when omitted. */
  positionLabel?: string;
  children?: ReactNode;
};

export const SessionHeader = memo(function SessionHeader({
  itemIndex,
  itemCount,
  title,
  positionLabel,
  children,
}: Props) {
  const t = useTranslator();
  const position = itemIndex + 1;
  return (
    <Header exit="close" title={title}>
      {title === undefined && <ProgressBar ratio={position / itemCount} style={styles.bar} />}
      <PositionCounter
        position={position}
        total={itemCount}
        accessibilityLabel={
          positionLabel ?? t('session.position', { value: position, total: itemCount })
        }
      />
      {children}
    </Header>
  );
});

const styles = StyleSheet.create({
  bar: { flex: 1 },
});

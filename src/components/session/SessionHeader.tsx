import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../ui/AppText';
import { Header } from '../ui/Header';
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

export function SessionHeader({ itemIndex, itemCount, title, positionLabel, children }: Props) {
  const { t } = useTranslation();
  const position = itemIndex + 1;
  return (
    <Header exit="close" title={title}>
      {title === undefined && <ProgressBar ratio={position / itemCount} style={styles.bar} />}
      <AppText
        language="en"
        weight="bold"
        color="secondary"
        maxFontSizeMultiplier={1.4}
        role="heading"
        aria-label={positionLabel ?? t('session.position', { value: position, total: itemCount })}
      >
        {`${position} / ${itemCount}`}
      </AppText>
      {children}
    </Header>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
});

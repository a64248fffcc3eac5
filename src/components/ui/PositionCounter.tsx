import { AppText } from './AppText';

type Props = { position: number; total: number; accessibilityLabel: string };

/** The "3 / 10" in a header. */
export function PositionCounter({ position, total, accessibilityLabel }: Props) {
  return (
    <AppText
      language="en"
      weight="bold"
      color="secondary"
      maxFontSizeMultiplier={1.4}
      role="heading"
      aria-label={accessibilityLabel}
    >
      {`${position} / ${total}`}
    </AppText>
  );
}

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useScreenSize';
import { spacing, type Accent } from '../../theme/tokens';
import { AppText } from './AppText';
import { PressableCard } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

/** Puts cards that have `flex: 1` side by side, or stacks them when the text is large. */
export function TileRow({ gap = spacing.md, children }: { gap?: number; children: ReactNode }) {
  if (!useIsLargeText()) return <View style={[styles.row, { gap }]}>{children}</View>;
  // Each child has a row of its own, so that its `flex` still sets its width, not its height.
  return (
    <View style={{ gap }}>
      {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
    </View>
  );
}

type LinkTileProps = {
  icon: IconName;
  accent: Accent;
  title: string;
  subtitle: string;
  onPress: () => void;
  testID?: string;
};

export function LinkTile({ icon, accent, title, subtitle, onPress, testID }: LinkTileProps) {
  return (
    <PressableCard onPress={onPress} testID={testID} style={styles.tile}>
      <IconTile icon={icon} accent={accent} />
      <View>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="small" color="secondary">
          {subtitle}
        </AppText>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tile: { flex: 1, gap: spacing.md, padding: spacing.md + 2 },
});

import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeContext';
import { minimumHeight, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Chevron, Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

type Props = { title: string; children: ReactNode };

/** A titled card with a divider between its children. */
export function RowGroup({ title, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <AppText variant="small" weight="semibold" color="secondary" role="heading">
        {title}
      </AppText>
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <View key={index} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
      </Card>
    </View>
  );
}

type LinkRowProps = RowProps & { onPress: () => void; testID?: string };

/** A row of a RowGroup that opens a sheet or a screen. */
export function LinkRow({ onPress, testID, ...rowProps }: LinkRowProps) {
  return (
    <Touchable onPress={onPress} testID={testID} style={useStyles().row}>
      <Row trailing={<Chevron />} {...rowProps} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  group: { gap: spacing.sm, marginTop: spacing.sm },
  card: { paddingVertical: 0, paddingHorizontal: spacing.md + 2 },
  divider: { borderTopWidth: 1, borderTopColor: theme.border },
  row: {
    minHeight: minimumHeight.optionRow,
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
}));

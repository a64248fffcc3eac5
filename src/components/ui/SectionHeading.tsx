import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

type Props = { title: string; hint?: string };

export function SectionHeading({ title, hint }: Props) {
  return (
    <View style={styles.heading}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText variant="small" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md },
});

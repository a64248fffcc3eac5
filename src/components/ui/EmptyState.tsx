import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { SpotPicture } from '../illustrations/SpotPicture';
import { AppText } from './AppText';

type Props = {
  picture: ComponentProps<typeof SpotPicture>['name'];
  title: string;
  message?: string;
  /** The action that resolves the state, unless the screen's footer holds it. */
  children?: ReactNode;
};

export function EmptyState({ picture, title, message, children }: Props) {
  return (
    <View style={styles.container}>
      <SpotPicture name={picture} width={184} />
      <AppText variant="heading" align="center" role="heading">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});

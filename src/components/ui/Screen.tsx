import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollDivider } from '../../hooks/useScrollDivider';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

type Props = {
  header?: ReactNode;
  /** Pinned under the content: the screen's main action. */
  footer?: ReactNode;
  /** Set when `children` is a virtualised list, which scrolls by itself. */
  hasOwnScroll?: boolean;
  /** With `hasOwnScroll`, whether the list continues behind the footer. */
  isOverflowing?: boolean;
  /** The content scrolls back to the top when this changes. */
  scrollKey?: string | number;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Screen(props: Props) {
  const { header, footer, hasOwnScroll, scrollKey, contentStyle, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { scrollViewProps, footerStyle } = useScrollDivider(Boolean(footer), props.isOverflowing);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom };

  return (
    <View style={[styles.screen, safeArea]}>
      {header}
      {hasOwnScroll ? (
        <View style={[styles.body, contentStyle]}>{children}</View>
      ) : (
        <ScrollView
          {...scrollViewProps}
          key={scrollKey}
          style={styles.body}
          contentContainerStyle={[styles.content, contentStyle]}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={[styles.footer, footerStyle]}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { useTranslator } from '../i18n/TranslatorContext';
import { createThemedStyles } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';
import type { TabParams } from './types';

const TABS = {
  HomeTab: { icon: 'house', labelKey: 'home' },
  LearnTab: { icon: 'book-open', labelKey: 'learn' },
  PractiseTab: { icon: 'headphones', labelKey: 'practise' },
  ProgressTab: { icon: 'trending-up', labelKey: 'progress' },
  SettingsTab: { icon: 'settings', labelKey: 'settings' },
} as const;

type TabProps = Pick<BottomTabBarProps, 'navigation'> & {
  routeKey: string;
  routeName: keyof TabParams;
  isSelected: boolean;
};

// Memoised, because the bar renders again for every navigation inside a tab's stack.
const Tab = memo(function Tab({ navigation, routeKey, routeName, isSelected }: TabProps) {
  const styles = useStyles();
  const t = useTranslator();
  const { icon, labelKey } = TABS[routeName];
  const color = isSelected ? 'primary' : 'secondary';

  function selectTab() {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(routeName);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={selectTab}
      testID={`tab-${labelKey}`}
      style={styles.tab}
    >
      <Icon icon={icon} size={23} color={color} />
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {t(`common.tabs.${labelKey}`)}
      </AppText>
    </Touchable>
  );
});

/** Unlike the default bar, its height and tab widths follow the labels of each language. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          navigation={navigation}
          routeKey={route.key}
          routeName={route.name as keyof TabParams}
          isSelected={index === state.index}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: theme.border,
    backgroundColor: theme.background,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs + 2,
  },
}));

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeStack } from './HomeStack';
import { LearnStack } from './LearnStack';
import { PractiseStack } from './PractiseStack';
import { ProgressStack } from './ProgressStack';
import { SettingsStack } from './SettingsStack';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function AppTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="HomeTab" component={HomeStack} />
      <Tabs.Screen name="LearnTab" getComponent={() => LearnStack} />
      <Tabs.Screen name="PractiseTab" getComponent={() => PractiseStack} />
      <Tabs.Screen name="ProgressTab" getComponent={() => ProgressStack} />
      <Tabs.Screen name="SettingsTab" getComponent={() => SettingsStack} />
    </Tabs.Navigator>
  );
}

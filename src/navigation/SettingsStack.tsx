import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PractiseScreen } from '../screens/practise/PractiseScreen';
import { STACK_OPTIONS } from './stackOptions';
import type { SettingsStackParams } from './types';

const Stack = createNativeStackNavigator<SettingsStackParams>();

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Settings" component={PractiseScreen} />
    </Stack.Navigator>
  );
}

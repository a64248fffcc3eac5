import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PractiseScreen } from '../screens/practise/PractiseScreen';
import { STACK_OPTIONS } from './stackOptions';
import type { ProgressStackParams } from './types';

const Stack = createNativeStackNavigator<ProgressStackParams>();

export function ProgressStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Progress" component={PractiseScreen} />
    </Stack.Navigator>
  );
}

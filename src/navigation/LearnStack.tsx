import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PractiseScreen } from '../screens/practise/PractiseScreen';
import { STACK_OPTIONS } from './stackOptions';
import type { LearnStackParams } from './types';

const Stack = createNativeStackNavigator<LearnStackParams>();

export function LearnStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Learn" component={PractiseScreen} />
    </Stack.Navigator>
  );
}

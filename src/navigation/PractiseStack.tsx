import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PractiseScreen } from '../screens/practise/PractiseScreen';
import { STACK_OPTIONS } from './stackOptions';
import type { PractiseStackParams } from './types';

const Stack = createNativeStackNavigator<PractiseStackParams>();

export function PractiseStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Practise" component={PractiseScreen} />
    </Stack.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AttemptReviewScreen } from '../screens/progress/AttemptReviewScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { STACK_OPTIONS } from './stackOptions';
import type { ProgressStackParams } from './types';

const Stack = createNativeStackNavigator<ProgressStackParams>();

export function ProgressStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="AttemptReview" getComponent={() => AttemptReviewScreen} />
    </Stack.Navigator>
  );
}

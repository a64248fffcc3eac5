import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { LearnScreen } from '../screens/learn/LearnScreen';
import { SectionScreen } from '../screens/learn/SectionScreen';
import { SignalsScreen } from '../screens/signals/SignalsScreen';
import { SpeakScreen } from '../screens/speech/SpeakScreen';
import { SpeechPhrasesScreen } from '../screens/speech/SpeechPhrasesScreen';
import { STACK_OPTIONS } from './stackOptions';
import type { LearnStackParams } from './types';

const Stack = createNativeStackNavigator<LearnStackParams>();

export function LearnStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Learn" component={LearnScreen} />
      <Stack.Screen name="Section" getComponent={() => SectionScreen} />
      <Stack.Screen name="Signals" getComponent={() => SignalsScreen} />
      <Stack.Screen name="SpeechPhrases" getComponent={() => SpeechPhrasesScreen} />
      <Stack.Screen name="Speak" getComponent={() => SpeakScreen} />
    </Stack.Navigator>
  );
}

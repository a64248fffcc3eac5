import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Each screen draws its own header. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

import { useNavigation } from '@react-navigation/native';

/** Returns a handler that leaves the screen once, so a double tap cannot close the one under it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

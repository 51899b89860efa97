import { Stack } from 'expo-router';
import { useTheme } from './theme';

/** A stack whose screens draw their own headers. */
export function ScreenStack() {
  const backgroundColor = useTheme().colours.background;
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />;
}

import { Stack } from 'expo-router';
import { memo } from 'react';
import { useTheme } from './theme';

/** A stack whose screens draw their own headers. */
export const ScreenStack = memo(function ScreenStack() {
  const backgroundColor = useTheme().colours.background;
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />;
});

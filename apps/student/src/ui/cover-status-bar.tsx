import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTheme } from './theme';

/** Keeps the clock readable over a cover, while this screen is the one in view. */
export function CoverStatusBar() {
  const { onFill } = useTheme().colours.primary;
  return useIsFocused() && <StatusBar style={onFill === '#ffffff' ? 'light' : 'dark'} />;
}

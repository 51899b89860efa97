import { ExpoRoot } from 'expo-router';

// Fast Refresh runs this file again whenever a route is added, so it must hold no side effects.
export function Routes() {
  return <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />;
}

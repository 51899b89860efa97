import { MOTION_MS } from '@icc/theme';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

export { useReducedMotion } from 'react-native-reanimated';

export function FadingIn(props: ViewProps) {
  return <Animated.View {...props} entering={FadeIn.duration(MOTION_MS.quick)} />;
}

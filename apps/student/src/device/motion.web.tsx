import { MOTION_MS } from '@icc/theme';
import { View, type ViewProps } from 'react-native';

const stillness = matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion = () => stillness.matches;

function fadeIn(view: View | null) {
  if (view instanceof HTMLElement && !stillness.matches) {
    view.animate({ opacity: [0, 1] }, MOTION_MS.quick);
  }
}

export function FadingIn(props: ViewProps) {
  return <View {...props} ref={fadeIn} />;
}

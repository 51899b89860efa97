import { MOTION_MS } from '@icc/theme';
import type { ReactElement } from 'react';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { toast, Toaster } from 'sonner-native';

const ANIMATION = {
  enter: FadeInUp.duration(MOTION_MS.calm),
  exit: FadeOutUp.duration(MOTION_MS.quick),
};

export const raiseToast = (id: string, content: ReactElement) => void toast.custom(content, { id });

export function Toasts() {
  return <Toaster position="top-center" animation={ANIMATION} />;
}

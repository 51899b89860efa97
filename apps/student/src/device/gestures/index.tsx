import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { DrawingViewProps, SlidingViewProps } from './props';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

/** Follows one finger, and keeps the page still under it. */
export function DrawingView({ canDraw, onDown, onMove, onLift, ...view }: DrawingViewProps) {
  // With no distance to wait for, it wins over the page's scrolling. A tap never makes it active,
  // so a stroke runs from `onBegin` to `onFinalize`.
  const drawing = Gesture.Pan()
    .withTestId('trace')
    .enabled(canDraw)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(onDown)
    .onUpdate(onMove)
    .onFinalize(onLift);

  return (
    <GestureDetector gesture={drawing}>
      <View {...view} />
    </GestureDetector>
  );
}

/** Follows a finger sideways, and lets the page scroll up and down. */
export function SlidingView({ onSlide, onPick, onLift, ...view }: SlidingViewProps) {
  const slide = Gesture.Pan()
    .withTestId('seek')
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate(onSlide)
    .onEnd(onPick)
    .onFinalize(onLift);
  const tap = Gesture.Tap().runOnJS(true).onStart(onPick);

  return (
    <GestureDetector gesture={Gesture.Race(slide, tap)}>
      <View {...view} />
    </GestureDetector>
  );
}

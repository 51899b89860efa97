import { useRef } from 'react';
import { StyleSheet, View, type PointerEvent, type ViewProps } from 'react-native';
import type { DrawingViewProps, SlidingViewProps, Touch } from './props';

// A browser's pointer events do all that is needed. Gesture Handler would bring Reanimated with it,
// and the two would be a fifth of the first load.

export { Fragment as GestureRoot } from 'react';

interface Follower {
  onDown?: (touch: Touch) => void;
  onMove: (touch: Touch) => void;
  onUp?: (touch: Touch) => void;
  onLift: () => void;
}

/** Follows the first finger or the main button until it lifts, even outside the view. */
function usePointer({ onDown, onMove, onUp, onLift }: Follower): ViewProps {
  const held = useRef<{ id: number; view: HTMLElement }>(null);

  function touchOf({ nativeEvent: { pointerId, clientX, clientY } }: PointerEvent) {
    if (held.current?.id !== pointerId) return null;
    const { left, top } = held.current.view.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  }

  function tell(event: PointerEvent, listener?: (touch: Touch) => void) {
    const touch = touchOf(event);
    if (touch) listener?.(touch);
  }

  function lift() {
    held.current = null;
    onLift();
  }

  return {
    onPointerDown(event) {
      const { currentTarget: view, nativeEvent } = event;
      const { pointerId: id, isPrimary, button } = nativeEvent;
      if (!isPrimary || button !== 0 || !(view instanceof HTMLElement)) return;
      view.setPointerCapture(id);
      held.current = { id, view };
      tell(event, onDown);
    },
    onPointerMove: (event) => tell(event, onMove),
    onPointerUp(event) {
      tell(event, onUp);
      tell(event, lift);
    },
    onPointerCancel: (event) => tell(event, lift),
  };
}

export function DrawingView({ canDraw, onDown, onMove, onLift, ...view }: DrawingViewProps) {
  const pointer = usePointer({ onDown, onMove, onLift });
  if (!canDraw) return <View {...view} />;
  return <View {...view} {...pointer} style={[view.style, styles.drawing]} />;
}

export function SlidingView({ onSlide, onPick, onLift, ...view }: SlidingViewProps) {
  const pointer = usePointer({ onMove: onSlide, onUp: onPick, onLift });
  return <View {...view} {...pointer} style={[view.style, styles.sliding]} />;
}

const styles = StyleSheet.create({
  drawing: { touchAction: 'none', userSelect: 'none' },
  sliding: { touchAction: 'pan-y', userSelect: 'none' },
});

import type { ViewProps } from 'react-native';

/** From the view's top left corner. */
export interface Touch {
  x: number;
  y: number;
}

export interface DrawingViewProps extends ViewProps {
  canDraw: boolean;
  onDown: (touch: Touch) => void;
  onMove: (touch: Touch) => void;
  onLift: () => void;
}

export interface SlidingViewProps extends ViewProps {
  onSlide: (touch: Touch) => void;
  /** A tap, or the end of a slide. */
  onPick: (touch: Touch) => void;
  /** Also when the page's scrolling takes the finger over. */
  onLift: () => void;
}

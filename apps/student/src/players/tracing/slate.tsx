import { compactStroke, type Stroke } from '@icc/domain';
import { RADIUS } from '@icc/theme';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { createStore, useStore, type StoreApi } from 'zustand';
import { DrawingView } from '../../device/gestures';
import { makeStyles } from '../../ui';
import { Ink } from './ink';
import type { LetterWindow } from './letter-window';

const LARGEST_SIDE = 560;
/** Leaves part of a short screen to scroll by. */
const SHARE_OF_HEIGHT = 0.55;

function WetInk({ pen, colour }: { pen: StoreApi<Stroke>; colour: string }) {
  return <Ink strokes={[useStore(pen)]} stroke={colour} />;
}

interface SlateProps {
  label: string;
  shown: LetterWindow;
  inkColour: string;
  canDraw: boolean;
  onTouch: () => void;
  onStroke: (stroke: Stroke) => void;
  /** SVG on the tracing canvas, under the stroke being drawn. */
  children: ReactNode;
}

/** A square to draw on. While the finger moves, only the wet stroke is drawn again. */
export function Slate({
  label,
  shown,
  inkColour,
  canDraw,
  onTouch,
  onStroke,
  children,
}: SlateProps) {
  const styles = useStyles();
  const maxWidth = Math.min(useWindowDimensions().height * SHARE_OF_HEIGHT, LARGEST_SIDE);
  const { left, top, side } = shown;
  const [width, setWidth] = useState(side);
  const [pen] = useState(() => createStore<Stroke>(() => []));

  function drawTo({ x, y }: { x: number; y: number }) {
    pen.setState(
      (stroke) => [...stroke, left + (x * side) / width, top + (y * side) / width],
      true,
    );
  }

  function lift() {
    const stroke = compactStroke(pen.getState());
    if (stroke.length > 0) onStroke(stroke);
    pen.setState([], true);
  }

  return (
    <DrawingView
      canDraw={canDraw}
      onDown={(touch) => {
        onTouch();
        drawTo(touch);
      }}
      onMove={drawTo}
      onLift={lift}
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.slate, { maxWidth }]}
    >
      <View style={styles.paper} />
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`${left} ${top} ${side} ${side}`}>
          {children}
          <WetInk pen={pen} colour={inkColour} />
        </Svg>
      </View>
    </DrawingView>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  slate: { alignSelf: 'center', width: '100%', aspectRatio: 1 },
  // A border on the slate itself would shift the drawing away from the finger.
  paper: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.lg,
    backgroundColor: colours.surface,
  },
  drawing: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    pointerEvents: 'none',
  },
}));

import { compactStroke, LIMITS, TRACE_CANVAS, type Stroke } from '@icc/domain';
import { useState, type PointerEvent } from 'react';
import styles from './parts.module.css';

interface TracePadProps {
  label: string;
  outline: string;
  strokes: Stroke[];
  onStroke: (stroke: Stroke) => void;
}

function pointOf({ currentTarget, clientX, clientY }: PointerEvent): number[] {
  const { left, top, width } = currentTarget.getBoundingClientRect();
  return [clientX - left, clientY - top].map((offset) => (offset * TRACE_CANVAS) / width);
}

export function TracePad({ label, outline, strokes, onStroke }: TracePadProps) {
  const [drawing, setDrawing] = useState<Stroke | null>(null);

  function land(event: PointerEvent) {
    if (event.button !== 0 || strokes.length >= LIMITS.strokes) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrawing(pointOf(event));
  }

  function move(event: PointerEvent) {
    const point = pointOf(event);
    setDrawing((line) => line && [...line, ...point]);
  }

  function lift() {
    if (drawing) onStroke(compactStroke(drawing));
    setDrawing(null);
  }

  return (
    <svg
      role="img"
      aria-label={label}
      className={styles.canvas}
      viewBox={`0 0 ${TRACE_CANVAS} ${TRACE_CANVAS}`}
      onPointerDown={land}
      onPointerMove={move}
      onPointerUp={lift}
      onPointerCancel={() => setDrawing(null)}
    >
      <path d={outline} fill="var(--icc-line)" />
      {[...strokes, drawing ?? []].map((stroke, index) => (
        // The first point is doubled so that a tap draws a dot.
        <polyline key={index} points={[...stroke.slice(0, 2), ...stroke].join(' ')} />
      ))}
    </svg>
  );
}

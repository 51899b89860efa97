import { pointsOf, TRACE_CANVAS, type LetterShape } from '@icc/domain';

/** Room around the centre lines for the outline, and for a finger that strays. */
const MARGIN = 36;
/** Small forms stay smaller than large ones. */
const NARROWEST = 180;

/** A square of the tracing canvas. */
export interface LetterWindow {
  left: number;
  top: number;
  side: number;
}

/** Closes in on a letter. On the whole canvas, a fingertip would hide most of it. */
export function letterWindow({ strokes, dots }: LetterShape): LetterWindow {
  const points = [...strokes, ...dots].flatMap(pointsOf);
  if (points.length === 0) return { left: 0, top: 0, side: TRACE_CANVAS };

  const spanOf = (values: number[]) => ({ from: Math.min(...values), to: Math.max(...values) });
  const across = spanOf(points.map(({ x }) => x));
  const down = spanOf(points.map(({ y }) => y));
  const needed = Math.max(across.to - across.from, down.to - down.from) + 2 * MARGIN;
  const side = Math.min(Math.max(needed, NARROWEST), TRACE_CANVAS);
  const startOf = ({ from, to }: typeof across) =>
    Math.min(Math.max((from + to - side) / 2, 0), TRACE_CANVAS - side);

  return { left: startOf(across), top: startOf(down), side };
}

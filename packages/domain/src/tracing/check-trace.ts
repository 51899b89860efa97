import { distance, isNear, lengthOf, pointsOf, resample, thin, type Point } from './geometry';
import type { LetterShape, Stroke } from './stroke';

/** How far a finger may stray from the centre line. */
export const TRACE_TOLERANCE = 20;
const PASS_SHARE = 0.8;
const SAMPLE_STEP = 4;
const DOT_SIZE = 12;
const DOT_REACH = 30;
const TREMOR = 20;
const MOST_INK = 2.5;

/** The first three call for undoing something, and the last two for going on. */
export type TraceFault = 'tooMuchInk' | 'offLine' | 'extraDots' | 'strokeMissing' | 'dotsMissing';

export interface TraceCheck {
  /** What to tell the student first; null where the trace passes. */
  fault: TraceFault | null;
  /** The shape's own strokes and dots that are still to be drawn. */
  missingStrokes: Stroke[];
  missingDots: number[][];
}

type Skeleton = Pick<LetterShape, 'strokes' | 'dots'>;

const isDot = ([start, ...rest]: Point[]) =>
  !start || rest.every((point) => distance(start, point) <= DOT_SIZE);

const totalLength = (lines: Point[][]) => lines.reduce((sum, line) => sum + lengthOf(line), 0);

function liesAlong(lines: Point[][], guides: Point[][]): boolean {
  // flatMap would take longer than the geometry does.
  const samples = Array<Point>().concat(...lines.map((line) => resample(line, SAMPLE_STEP)));
  const near = samples.filter((point) => isNear(point, guides, TRACE_TOLERANCE));
  return near.length >= samples.length * PASS_SHARE;
}

/** One tap can be within reach of two dots, so each pairing is tried and the best one counts. */
function dotsLeft([dot, ...others]: Point[], taps: Point[]): Point[] {
  if (!dot) return [];
  return taps
    .filter((tap) => distance(tap, dot) <= DOT_REACH)
    .map((used) =>
      dotsLeft(
        others,
        taps.filter((tap) => tap !== used),
      ),
    )
    .reduce(
      (best, left) => (left.length < best.length ? left : best),
      [dot, ...dotsLeft(others, taps)],
    );
}

export function checkTrace(shape: Skeleton, strokes: readonly Stroke[]): TraceCheck {
  const touches = strokes.map(pointsOf);
  const ink = touches.filter((touch) => !isDot(touch));
  const taps = touches.filter(isDot).flatMap((touch) => touch.slice(0, 1));
  const centreLines = shape.strokes.map(pointsOf);

  // Of pairings that are equally good, the first leaves out the dots farthest from any tap.
  const gapTo = (dot: Point) => Math.min(DOT_REACH, ...taps.map((tap) => distance(tap, dot)));
  const dots = shape.dots.flatMap(pointsOf).sort((a, b) => gapTo(b) - gapTo(a));
  const missingDots = dotsLeft(dots, taps).map(({ x, y }) => [x, y]);
  const missingStrokes = shape.strokes.filter((stroke) => !liesAlong([pointsOf(stroke)], ink));

  const findFault = (): TraceFault | null => {
    const steadyInk = ink.map((line) => thin(line, TREMOR));
    if (totalLength(steadyInk) > totalLength(centreLines) * MOST_INK) return 'tooMuchInk';
    if (!liesAlong(ink, centreLines)) return 'offLine';
    if (taps.length > dots.length - missingDots.length) return 'extraDots';
    if (ink.length === 0 || missingStrokes.length > 0) return 'strokeMissing';
    return missingDots.length > 0 ? 'dotsMissing' : null;
  };
  return { fault: findFault(), missingStrokes, missingDots };
}

export const passesTrace = (shape: Skeleton, strokes: readonly Stroke[]): boolean =>
  checkTrace(shape, strokes).fault === null;

import { LIMITS } from '../limits';
import { lengthOf, pointsOf, thin } from './geometry';

/** The side of the square on which letters are drawn, with y running down. */
export const TRACE_CANVAS = 320;

/** One touch from landing to lifting, as `[x, y, x, y, …]`. */
export type Stroke = number[];

export interface LetterShape {
  /** Centre lines. Their order and direction are not those of a pen. */
  strokes: Stroke[];
  /** The centre of each dot, as `[x, y]`. */
  dots: number[][];
}

const isOnCanvas = (value: unknown) =>
  typeof value === 'number' && value >= 0 && value <= TRACE_CANVAS;

export const isStroke = (value: unknown): value is Stroke =>
  Array.isArray(value) &&
  value.length > 0 &&
  value.length % 2 === 0 &&
  value.length <= LIMITS.pointsPerStroke * 2 &&
  value.every(isOnCanvas);

/** Both are above any letter's. Marking takes longer with each point and each unit of length. */
const CENTRE_LINE = { points: 50, length: TRACE_CANVAS * 2 };

export const isCentreLine = (value: unknown) =>
  isStroke(value) &&
  value.length <= CENTRE_LINE.points * 2 &&
  lengthOf(pointsOf(value)) <= CENTRE_LINE.length;

export const isOnePoint = (value: unknown) => isStroke(value) && value.length === 2;

/** A finger's raw path as it is stored: whole numbers, on the canvas and within the limit. */
export function compactStroke(raw: readonly number[]): Stroke {
  const line = pointsOf(raw.map((value) => Math.round(Math.min(Math.max(value, 0), TRACE_CANVAS))));
  const gap = Math.max(2, lengthOf(line) / (LIMITS.pointsPerStroke - 2));
  return thin(line, gap).flatMap(({ x, y }) => [x, y]);
}

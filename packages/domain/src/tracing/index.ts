export { checkTrace, passesTrace, TRACE_TOLERANCE } from './check-trace';
export type { TraceCheck, TraceFault } from './check-trace';
export { pointsOf, resample } from './geometry';
export { compactStroke, isStroke, TRACE_CANVAS, type LetterShape, type Stroke } from './stroke';

export { checkTrace, passesTrace, TRACE_TOLERANCE } from './check-trace';
export type { TraceCheck, TraceFault } from './check-trace';
export { pointsOf, resample } from './geometry';
export { letterShape, type LetterShape } from './letter-shape';
export { compactStroke, isStroke, TRACE_CANVAS, type Stroke } from './stroke';

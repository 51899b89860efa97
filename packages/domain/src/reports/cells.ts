import type { LessonStatus } from '../progress';

// Tuples, because a class's table has thousands.

type Cell<Status> = [status: Status, score: number | null, awaitsTeacher: boolean] | null;

/** Null is a lesson not started. */
export type ProgressCell = Cell<Exclude<LessonStatus, 'notStarted'>>;

/** Null is a homework that this student wasn't set. */
export type HomeworkCell = Cell<'due' | 'missing' | 'onTime' | 'late'>;

/** A score counts only once every answer is marked. */
export const finalScore = (cell: Cell<unknown>): number | null =>
  cell && !cell[2] ? cell[1] : null;

export const finalScores = (cells: readonly Cell<unknown>[]): number[] =>
  cells.map(finalScore).filter((score) => score !== null);

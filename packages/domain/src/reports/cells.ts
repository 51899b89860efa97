import type { LessonStatus } from '../progress';

// Tuples, because a class's table has thousands.

type Cell<Status> = [status: Status, score: number | null, awaitsTeacher: boolean] | null;

/** Null is a lesson not started. */
export type ProgressCell = Cell<Exclude<LessonStatus, 'notStarted'>>;

/** Most cells are of a lesson that is done with. Those travel as their score, or true for none. */
export type BriefCell = ProgressCell | number | true;

export const briefCell = (cell: ProgressCell): BriefCell =>
  cell?.[0] === 'completed' && !cell[2] ? (cell[1] ?? true) : cell;

export const fullCell = (cell: BriefCell = null): ProgressCell =>
  typeof cell === 'object' ? cell : ['completed', cell === true ? null : cell, false];

/** Null is a homework that this student wasn't set. */
export type HomeworkCell = Cell<'due' | 'missing' | 'onTime' | 'late'>;

/** A score counts only once every answer is marked. */
export const finalScore = (cell: Cell<unknown>): number | null =>
  cell && !cell[2] ? cell[1] : null;

export const finalScores = (cells: readonly Cell<unknown>[]): number[] =>
  cells.map(finalScore).filter((score) => score !== null);

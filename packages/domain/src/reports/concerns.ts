import { finalScores, type ProgressCell } from './cells';

export const CONCERN_RULES = {
  passMark: 50,
  recentTests: 3,
  /** How far back homework and attendance are counted. */
  recentDays: 28,
  stalledDays: 14,
} as const;

export const CONCERNS = ['lowScores', 'missingHomework', 'absences', 'stalled'] as const;

/** A reason why a student may need help. It counts tests, homework, classes or weeks. */
export interface Concern {
  kind: (typeof CONCERNS)[number];
  count: number;
}

export type Missed = [missed: number, outOf: number];

interface Signs {
  cells: readonly ProgressCell[];
  homework?: Missed;
  classes?: Missed;
  /** How long a lesson has waited while the student started and finished none. */
  idleDays: number;
}

/** Anyone misses one, and two in a daily class are no habit. */
const ifHabitual = ([missed, outOf]: Missed = [0, 0]) =>
  missed >= 2 && missed * 3 >= outOf ? missed : 0;

/** One poor test is forgotten once a later one is passed. */
function lowScores(cells: Signs['cells']) {
  const areLow = finalScores(cells)
    .slice(-CONCERN_RULES.recentTests)
    .map((score) => score < CONCERN_RULES.passMark);
  const count = areLow.filter(Boolean).length;
  return count > 1 || areLow.at(-1) ? count : 0;
}

/** Judged from the student's own work alone, and never against their classmates'. */
export function concernsAbout({ cells, homework, classes, idleDays }: Signs): Concern[] {
  const counts = {
    lowScores: lowScores(cells),
    missingHomework: ifHabitual(homework),
    absences: ifHabitual(classes),
    stalled: idleDays >= CONCERN_RULES.stalledDays ? Math.floor(idleDays / 7) : 0,
  };
  return CONCERNS.filter((kind) => counts[kind] > 0).map((kind) => ({ kind, count: counts[kind] }));
}

import type { AttendanceMark } from '../live';
import { percentOf } from '../score';
import { finalScores, type HomeworkCell, type ProgressCell } from './cells';

interface Term {
  cells: readonly ProgressCell[];
  homework: readonly HomeworkCell[];
  attendance: readonly (AttendanceMark | null)[];
}

function averageOf(scores: number[]) {
  const sum = scores.reduce((total, score) => total + score, 0);
  return scores.length === 0 ? null : percentOf(sum, scores.length * 100);
}

const counter =
  <T>(values: readonly T[]) =>
  (...wanted: T[]) =>
    values.filter((value) => wanted.includes(value)).length;

/** One student's term in figures. Homework not yet due and excused absences count against nobody. */
export function totalsOf({ cells, homework, attendance }: Term) {
  const lessons = counter(cells.map((cell) => cell?.[0]));
  const handIns = counter(homework.map((cell) => cell?.[0]));
  const classes = counter(attendance);
  return {
    lessons: {
      done: lessons('completed'),
      total: cells.length,
      average: averageOf(finalScores(cells)),
    },
    homework: {
      done: handIns('onTime', 'late'),
      total: handIns('onTime', 'late', 'missing'),
      late: handIns('late'),
      average: averageOf(finalScores(homework)),
    },
    attendance: {
      done: classes('present', 'late'),
      total: classes('present', 'late', 'absent'),
      present: classes('present'),
      late: classes('late'),
      absent: classes('absent'),
      excused: classes('excused'),
    },
  };
}

export type Totals = ReturnType<typeof totalsOf>;

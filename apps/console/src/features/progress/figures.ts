import { percentOf, type Totals } from '@icc/domain';

const NONE = { text: '–', percent: 0 };

/** The four figures that head a student's page and their report. */
export function figuresOf(
  { lessons, homework, attendance }: Totals,
  asPercent: (outOf100: number) => string,
  asShare: (done: number, total: number) => string,
) {
  const share = ({ done, total }: { done: number; total: number }) =>
    total === 0 ? NONE : { text: asShare(done, total), percent: percentOf(done, total) };
  const score = (percent: number | null) =>
    percent === null ? NONE : { text: asPercent(percent), percent };

  return [
    { name: 'lessons', ...share(lessons) },
    { name: 'tests', ...score(lessons.average) },
    { name: 'homework', ...share(homework) },
    { name: 'attendance', ...share(attendance) },
  ] as const;
}

import type { StudentRecord } from '@icc/api';
import {
  ATTENDANCE_MARKS,
  finalScore,
  localise,
  totalsOf,
  type HomeworkCell,
  type Language,
  type ProgressCell,
  type Totals,
} from '@icc/domain';
import type { TFunction } from 'i18next';
import { findByName } from '../../../ui/find-by-name';
import { standingOf } from '../standing';
import type { ClassRecord } from '../table';
import type { CsvCell } from './csv';

type Column = [heading: string, read: (student: StudentRecord, totals: Totals) => CsvCell];

/** A cell holds a number only for a final score, so that a sum or an average of a column is right. */
export function gradebookRows(record: ClassRecord, language: Language, t: TFunction<'progress'>) {
  const reader = { language, courseLanguage: record.class.course.language };
  const lessonCell = (cell: ProgressCell = null) =>
    cell && (finalScore(cell) ?? t(`standing.${standingOf(cell)}`));
  const homeworkCell = (cell: HomeworkCell = null) =>
    cell && (finalScore(cell) ?? t(cell[2] ? 'standing.awaiting' : `handIn.${cell[0]}`));

  const memorised: Column = [t('hifz.ayat'), ({ hifz }) => hifz?.ayat ?? null];
  const columns: Column[] = [
    [t('student'), ({ displayName }) => displayName],
    [t('gradebook.status'), ({ status }) => t(`gradebook.${status}`)],
    [t('figures.lessons'), (_student, { lessons }) => lessons.done],
    [t('figures.tests'), (_student, { lessons }) => lessons.average],
    [t('figures.homework'), (_student, { homework }) => homework.done],
    [t('handIn.late'), (_student, { homework }) => homework.late],
    [t('handIn.missing'), (_student, { homework }) => homework.total - homework.done],
    [t('figures.homeworkAverage'), (_student, { homework }) => homework.average],
    ...ATTENDANCE_MARKS.map((mark): Column => [
      t(`gradebook.${mark}`),
      (_student, { attendance }) => attendance[mark],
    ]),
    ...(record.class.hasHifz ? [memorised] : []),
    ...record.lessons.map(({ title }, at): Column => [
      `${at + 1}. ${localise(title, reader)}`,
      ({ cells }) => lessonCell(cells[at]),
    ]),
    ...record.homework.map(({ title }, at): Column => [
      `${t('gradebook.homework')} · ${localise(title, reader)}`,
      ({ homework }) => homeworkCell(homework[at]),
    ]),
  ];

  const rows = findByName(record.students, '', language).map((student) => {
    const totals = totalsOf(student);
    return columns.map(([, read]) => read(student, totals));
  });
  return [columns.map(([heading]) => heading), ...rows];
}

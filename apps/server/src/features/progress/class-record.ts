import { fullCell } from '@icc/domain';
import { sql, type Expression } from 'kysely';
import { isoTime } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { forTeacher, found } from '../../platform/routes';
import { teacherNames } from '../classes/columns';
import { hifzSummaries } from '../hifz/summary';
import { dueAt } from '../homework/columns';
import { mark } from '../live/register';
import { attendanceOfClass, homeworkCell, homeworkOfClass } from './duties';
import { remarkJson } from './remarks';
import { isInScope, tableOf, type Scope } from './table';

const byStudent = <Cell>(cell: Expression<Cell>) =>
  sql<Record<string, Cell>>`json_object_agg(membership."userId", ${cell})`.as('byStudent');

const homeworkColumns = (db: Database, { classId, studentId }: Scope) =>
  homeworkOfClass(db, classId)
    .innerJoin('homeworkRevision', 'homeworkRevision.id', 'homework.revisionId')
    .where(isInScope(studentId))
    .groupBy(['homework.id', 'homeworkRevision.id'])
    .orderBy('homework.dueAt')
    .orderBy('homework.createdAt')
    .select(['homework.id', 'title', dueAt.as('dueAt'), byStudent(homeworkCell)])
    .execute();

const sessionColumns = (db: Database, { classId, studentId }: Scope) =>
  attendanceOfClass(db, classId)
    .where(isInScope(studentId))
    .groupBy('held.id')
    .orderBy('held.startsAt')
    .select(['held.id', isoTime(sql.ref('held.startsAt')).as('startsAt'), byStudent(mark)])
    .execute();

async function particulars(db: Database, { classId, studentId }: Scope) {
  const members = await db
    .selectFrom('membership')
    .innerJoin('user', 'user.id', 'membership.userId')
    .where('classId', '=', classId)
    .where(isInScope(studentId))
    .select(['user.id', 'language', isoTime(sql.ref('joinedAt')).as('joinedAt')])
    .select(remarkJson.as('remark'))
    .execute();
  return new Map(members.map((member) => [member.id, member]));
}

const heading = (db: Database, { classId }: Scope) =>
  db
    .selectFrom('class')
    .where('id', '=', classId)
    .select([teacherNames.as('teachers'), isoTime(sql`least("archivedAt", now())`).as('asOf')])
    .executeTakeFirstOrThrow();

export const classRecord = forTeacher.progress.classRecord.handler(
  async ({ context: { db, teacher }, input }) => {
    const table = await tableOf(db, teacher, input);
    const homework = await homeworkColumns(db, input);
    const sessions = await sessionColumns(db, input);
    const members = await particulars(db, input);
    const hifz = await hifzSummaries(db, input.classId, [...members.keys()]);

    const students = table.students.flatMap((row) => {
      const member = members.get(row.id);
      if (!member) return [];
      return {
        ...row,
        ...member,
        cells: row.cells.map(fullCell),
        hifz: hifz.get(row.id) ?? null,
        homework: homework.map((column) => column.byStudent[row.id] ?? null),
        attendance: sessions.map((column) => column.byStudent[row.id] ?? null),
      };
    });
    if (input.studentId) found(students[0]);
    return { ...table, ...(await heading(db, input)), homework, sessions, students };
  },
);

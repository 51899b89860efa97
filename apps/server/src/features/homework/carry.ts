import { sql } from 'kysely';
import { now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { isToDo } from './columns';

/**
 * What a student was set by name, and still has time for, follows them from a class that they have
 * left to their other classes of that course. They may leave and join in either order.
 */
export function carryHomework(db: Database, studentId: string) {
  const isSetToWholeClass = sql<boolean>`exists (
    select from assignment as whole
    where (whole."homeworkId", whole."classId") = (homework.id, class.id)
      and whole."studentId" is null and whole."withdrawnAt" is null
  )`;
  const owed = db
    .selectFrom('membership as former')
    .innerJoin('assignment', 'assignment.classId', 'former.classId')
    .innerJoin('homework', 'homework.id', 'assignment.homeworkId')
    .innerJoin('membership', 'membership.userId', 'former.userId')
    .innerJoin('class', 'class.id', 'membership.classId')
    .where('former.userId', '=', studentId)
    .where('former.status', '=', 'left')
    .where('assignment.studentId', '=', studentId)
    .where('assignment.withdrawnAt', 'is', null)
    .where('homework.archivedAt', 'is', null)
    .where('homework.dueAt', '>', now)
    .where(isToDo)
    .where('membership.status', '=', 'active')
    .whereRef('class.courseId', '=', 'homework.courseId')
    .where('class.archivedAt', 'is', null)
    .where((eb) => eb.not(isSetToWholeClass))
    .select(['homework.id as homeworkId', 'membership.classId', 'membership.userId']);

  return db
    .insertInto('assignment')
    .columns(['homeworkId', 'classId', 'studentId'])
    .expression(owed)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

import { refusal } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { sql } from 'kysely';
import { editableCourses, runningClasses } from '../../platform/access';
import { studentsOfClass } from '../../platform/audiences';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import { ensureRoom, forTeacher, found } from '../../platform/routes';
import { addClass } from '../classes/add-class';
import { teacherNames } from '../classes/columns';
import { admit, leave, membersOf } from '../classes/membership';
import { announceClass, runningClass, taughtClass } from '../classes/taught-class';
import { courseJson } from '../courses/columns';
import { archive } from './archive';
import { copyCourse } from './copy-course';

const routes = forTeacher.terms;

const openClasses = (db: Database, teacher: Teacher) =>
  editableCourses(db, teacher)
    .innerJoin('class', 'class.courseId', 'course.id')
    .where('class.archivedAt', 'is', null);

const instituteClasses = routes.instituteClasses.handler(async ({ context: { db, teacher } }) => ({
  classes: await openClasses(db, teacher)
    .orderBy('course.position')
    .orderBy('class.name')
    .select(['class.id', 'class.name', courseJson.as('course'), teacherNames.as('teachers')])
    .execute(),
}));

const moveStudent = routes.moveStudent.handler(async ({ context, input }) => {
  const { classId, toClassId, studentId } = input;
  await context.db.transaction().execute(async (tx) => {
    await runningClass(tx, context.teacher, classId);
    const target = await openClasses(tx, context.teacher)
      .leftJoin('membership', (join) =>
        join.onRef('membership.classId', '=', 'class.id').on('userId', '=', studentId),
      )
      .where('class.id', '=', toClassId)
      .select('membership.status')
      .executeTakeFirst();
    if (found(target).status === 'removed') throw refusal('REMOVED_FROM_CLASS');
    if (!(await leave(tx, classId, studentId))) throw refusal('NOT_FOUND');
    await admit(tx, toClassId, studentId);
  });
  for (const id of [classId, toClassId]) await announceClass(context, id, [studentId]);
  return {};
});

const archiveClass = routes.archiveClass.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const { id, isArchived } = await taughtClass(db, teacher, input.classId);
  if (input.archived) await archive(context, id);
  else if (isArchived) {
    await ensureRoom(db, runningClasses(db, teacher.id), LIMITS.classesPerTeacher);
    await db.updateTable('class').set({ archivedAt: null }).where('id', '=', id).execute();
    await announceClass(context, id, await studentsOfClass(db, id));
  }
  return {};
});

const startNextTerm = routes.startNextTerm.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const { id: lastId, hasHifz } = await taughtClass(db, teacher, input.classId);

  const next = await db.transaction().execute(async (tx) => {
    const { id } = await addClass(tx, teacher, input.courseId, input.name);
    await tx.updateTable('class').set({ hasHifz }).where('id', '=', id).execute();
    const classId = sql`${id}::uuid`.as('classId');
    await tx
      .insertInto('classTeacher')
      .columns(['classId', 'teacherId'])
      .expression(
        tx.selectFrom('classTeacher').where('classId', '=', lastId).select([classId, 'teacherId']),
      )
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await tx
      .insertInto('membership')
      .columns(['classId', 'userId'])
      .expression(membersOf(tx, lastId).select([classId, 'userId']))
      .execute();
    return { id };
  });
  if (input.archive) await archive(context, lastId);
  await announceClass(context, next.id, await studentsOfClass(db, next.id));
  return next;
});

export const terms = { instituteClasses, moveStudent, archiveClass, startNextTerm, copyCourse };

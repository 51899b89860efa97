import { taughtStudents } from '../../platform/access';
import { studentsOfClass } from '../../platform/audiences';
import { isoTime } from '../../platform/database/columns';
import { forTeacher } from '../../platform/routes';
import { addClass } from './add-class';
import { issueClassCode, revokeClassCode } from './codes';
import { remove, undoRemoval } from './membership';
import { announceClass, taughtClass } from './taught-class';

const routes = forTeacher.classes;

export const createClass = routes.createClass.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const created = await db
    .transaction()
    .execute((tx) => addClass(tx, teacher, input.courseId, input.name));
  await announceClass(context, created.id);
  return created;
});

export const roster = routes.roster.handler(async ({ context: { db, teacher }, input }) => ({
  class: await taughtClass(db, teacher, input.classId),
  students: await taughtStudents(db, teacher.id)
    .where('class.id', '=', input.classId)
    .orderBy('displayName')
    .select((eb) => [
      'user.id',
      'displayName',
      'status',
      isoTime(eb.ref('joinedAt')).as('joinedAt'),
    ])
    .execute(),
}));

export const renameClass = routes.renameClass.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const { id } = await taughtClass(db, teacher, input.classId);
  await db.updateTable('class').set({ name: input.name }).where('id', '=', id).execute();
  await announceClass(context, id, await studentsOfClass(db, id));
  return {};
});

export const generateCode = routes.generateCode.handler(async ({ context, input }) => {
  const { id } = await taughtClass(context.db, context.teacher, input.classId);
  const code = await context.db.transaction().execute(async (tx) => {
    await tx.selectFrom('class').where('id', '=', id).forNoKeyUpdate().execute();
    await revokeClassCode(tx, id);
    return issueClassCode(tx, id);
  });
  await announceClass(context, id);
  return { code };
});

export const revokeCode = routes.revokeCode.handler(async ({ context, input }) => {
  const { id } = await taughtClass(context.db, context.teacher, input.classId);
  await revokeClassCode(context.db, id);
  await announceClass(context, id);
  return {};
});

export const removeStudent = routes.removeStudent.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const { id } = await taughtClass(db, teacher, input.classId);
  const hasChanged = await (input.removed ? remove : undoRemoval)(db, id, input.studentId);
  if (hasChanged) await announceClass(context, id, [input.studentId]);
  return {};
});

import { anyOf, fromNow, now } from '../../platform/database/columns';
import { forTeacher, found } from '../../platform/routes';
import { assignees, taughtClassIds } from './assignments';
import { isToDo } from './columns';
import { oneHomework } from './drafts';

export const remind = forTeacher.homework.remind.handler(
  ({ context: { db, teacher }, input: { homeworkId } }) =>
    db.transaction().execute(async (tx) => {
      found(await oneHomework(tx, teacher, homeworkId).select('homework.id').executeTakeFirst());
      const classes = await tx
        .updateTable('assignment')
        .set({ remindedAt: now })
        .where('homeworkId', '=', homeworkId)
        .where('classId', 'in', taughtClassIds(tx, teacher))
        .where('withdrawnAt', 'is', null)
        .where((eb) => eb('remindedAt', 'is', null).or('remindedAt', '<', fromNow('-60 minutes')))
        .returning('classId')
        .execute();

      const students = await assignees(tx, homeworkId)
        .where('assignment.classId', '=', anyOf(classes.map(({ classId }) => classId)))
        .where(isToDo)
        .execute();
      return { reminded: students.length };
    }),
);

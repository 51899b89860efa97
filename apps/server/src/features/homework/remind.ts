import { anyOf, fromNow, now } from '../../platform/database/columns';
import { forTeacher, found } from '../../platform/routes';
import { notify } from '../notifications/notify';
import { assignees, runningClassIds } from './assignments';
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
        .where('classId', 'in', runningClassIds(tx, teacher))
        .where('withdrawnAt', 'is', null)
        .where((eb) => eb('remindedAt', 'is', null).or('remindedAt', '<', fromNow('-60 minutes')))
        .returning('classId')
        .execute();

      const classIds = [...new Set(classes.map(({ classId }) => classId))];
      const students = await assignees(tx, homeworkId)
        .where('assignment.classId', '=', anyOf(classIds))
        .where(isToDo)
        .execute();
      const studentIds = students.map(({ userId }) => userId);
      await notify(tx, { kind: 'reminder', classId: classIds, subjectId: homeworkId, studentIds });
      return { reminded: students.length };
    }),
);

import { LIMITS } from '@icc/domain';
import { runningClasses } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import { ensureRoom } from '../../platform/routes';
import { ensureEditableCourse } from '../courses/drafts';
import { issueClassCode } from './codes';

export async function addClass(tx: Database, teacher: Teacher, courseId: string, name: string) {
  await ensureEditableCourse(tx, teacher, courseId);
  await ensureRoom(tx, runningClasses(tx, teacher.id), LIMITS.classesPerTeacher);

  const { id } = await tx
    .insertInto('class')
    .values({ courseId, name })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx.insertInto('classTeacher').values({ classId: id, teacherId: teacher.id }).execute();
  return { id, code: await issueClassCode(tx, id) };
}

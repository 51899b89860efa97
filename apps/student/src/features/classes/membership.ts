import type { QueryFunctionContext } from '@tanstack/react-query';
import type { Student } from '../../offline';
import { dropClassMedia } from '../media';

const without =
  (classId: string) =>
  <Reply extends { classes: { id: string }[] }>(reply: Reply): Reply => ({
    ...reply,
    classes: reply.classes.filter(({ id }) => id !== classId),
  });

/** Removes the device's copies of a class. Unsent work stays: the teacher still gets it. */
async function forgetClass({ id, cache, reads }: Student, classId: string) {
  await cache.forget(reads.keyOfClass(classId));
  await cache.amend(reads.progress().queryKey, without(classId));
  await cache.amend(reads.homeworkList().queryKey, (list) => ({
    ...without(classId)(list),
    homework: list.homework.filter((homework) => homework.classId !== classId),
  }));
  await dropClassMedia(id, classId);
}

/** Home's read. It is also how this device learns of a removal, or of leaving on another. */
export function homeRead(student: Student) {
  const { queryKey, queryFn } = student.reads.home();
  return {
    queryKey,
    queryFn: async (context: QueryFunctionContext) => {
      const before = (await student.cache.peek(queryKey))?.classes ?? [];
      const home = await queryFn(context);
      const gone = before.filter((was) => !home.classes.some(({ id }) => id === was.id));
      for (const { id } of gone) await forgetClass(student, id);
      return home;
    },
  };
}

export async function joinClass(student: Student, code: string) {
  const joined = await student.client.api.classes.joinClass({ studentId: student.id, code });
  await student.cache.refresh();
  await student.cache.fetchAhead(homeRead(student));
  return joined;
}

export async function leaveClass(student: Student, classId: string) {
  await student.client.api.classes.leaveClass({ studentId: student.id, classId });
  await forgetClass(student, classId);
  await student.cache.amend(student.reads.home().queryKey, without(classId));
}

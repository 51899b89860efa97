import type { Client } from '@icc/api';
import { inDays } from '../homework';
import { takeRegister } from '../registers';

/** A term of weekly live classes, and the last three weeks' registers. */
export async function planLiveClasses(teacher: Client, classId: string) {
  const localStart = `${inDays(2).slice(0, 10)}T17:30`;
  const plan = { classId, title: 'Reading aloud together', localStart, minutes: 45, weeks: 12 };
  await teacher.api.live.scheduleSessions(plan);

  const ids = (await teacher.api.classes.roster({ classId })).students.map(({ id }) => id);
  const room = { teacher, classId };
  await takeRegister(room, { present: ids, excused: ids.slice(1, 2) }, -19);
  await takeRegister(room, { present: ids.slice(0, -1) }, -12);
  await takeRegister(room, { present: ids.slice(0, -1), late: ids.slice(2, 3) }, -5);
}

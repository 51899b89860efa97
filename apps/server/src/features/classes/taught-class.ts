import { refusal, type TaughtClass } from '@icc/api';
import { runningClasses, taughtClasses } from '../../platform/access';
import { teachersOfClass } from '../../platform/audiences';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import { prepare } from '../../platform/database/prepare';
import { found } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { taughtClassJson } from './columns';

export async function runningClassesOf(db: Database, teacher: Teacher) {
  const rows = await runningClasses(db, teacher.id)
    .orderBy('class.createdAt')
    .select(taughtClassJson.as('class'))
    .execute();
  return rows.map((row) => row.class);
}

const classOfTeacher = prepare<{ teacherId: string; classId: string }>()((db, arg) =>
  taughtClasses(db, arg('teacherId'))
    .where('class.id', '=', arg('classId'))
    .select(taughtClassJson.as('class')),
);

/** Refuses a class that this teacher doesn't teach. */
export async function taughtClass(
  db: Database,
  teacher: Teacher,
  classId: string,
): Promise<TaughtClass> {
  const [row] = await classOfTeacher(db, { teacherId: teacher.id, classId });
  return found(row).class;
}

/** Also refuses one that is archived. */
export async function runningClass(db: Database, teacher: Teacher, classId: string) {
  const taught = await taughtClass(db, teacher, classId);
  if (taught.isArchived) throw refusal('CLASS_ARCHIVED');
  return taught;
}

/** Tells the class's teachers, and only those students whom the change concerns. */
export async function announceClass(
  { db, bus }: Services,
  classId: string,
  studentIds: string[] = [],
) {
  bus.announce([...(await teachersOfClass(db, classId)), ...studentIds], { topic: 'classes' });
}

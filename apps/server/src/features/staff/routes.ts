import { refusal } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { sql } from 'kysely';
import { colleagues, runningClasses } from '../../platform/access';
import { countOf, isoTime, now } from '../../platform/database/columns';
import { ensureRoom, forTeacher, found } from '../../platform/routes';
import { taughtClass } from '../classes/taught-class';
import { announceStaff } from './announce';
import { classesTaughtAlone, lockStaff } from './hand-over';
import * as owner from './owner-routes';

const routes = forTeacher.staff;

const THIS_TEACHER = sql.ref<string>('user.id');

const list = routes.staff.handler(async ({ context: { db, teacher } }) => {
  const soleClasses = db
    .selectFrom('class')
    .where('class.id', 'in', classesTaughtAlone(db, THIS_TEACHER))
    .orderBy('class.createdAt')
    .select('class.name');
  const teachers = colleagues(db, teacher)
    .select(['user.id', 'displayName', 'email', 'isOwner'])
    .select(countOf(runningClasses(db, THIS_TEACHER)).as('classCount'))
    .select(sql<string[]>`array${soleClasses}`.as('soleClasses'));
  const invitations = db
    .selectFrom('invitation')
    .where('instituteId', '=', teacher.instituteId)
    .orderBy('email')
    .select(['id', 'email', 'language', sql<boolean>`"expiresAt" <= ${now}`.as('hasExpired')])
    .select((eb) => isoTime(eb.ref('expiresAt')).as('expiresAt'));

  return {
    teachers: await teachers.execute(),
    invitations: teacher.isOwner ? await invitations.execute() : [],
  };
});

const classTeachers = routes.classTeachers.handler(async ({ context: { db, teacher }, input }) => {
  const { id } = await taughtClass(db, teacher, input.classId);
  const teachers = await colleagues(db, teacher)
    .leftJoin('classTeacher', (join) =>
      join.onRef('teacherId', '=', 'user.id').on('classId', '=', id),
    )
    .select(['user.id', 'displayName', 'email', sql<boolean>`"classId" is not null`.as('teaches')])
    .execute();
  return { teachers };
});

/** Only a class's own teachers let a colleague in, as that shows the colleague its students' work. */
const setClassTeacher = routes.setClassTeacher.handler(async ({ context, input }) => {
  const { teaches, ...post } = input;
  const { instituteId } = context.teacher;

  await context.db.transaction().execute(async (tx) => {
    found((await lockStaff(tx, instituteId)).find(({ id }) => id === post.teacherId));
    await taughtClass(tx, context.teacher, post.classId);
    if (teaches) {
      await ensureRoom(tx, runningClasses(tx, post.teacherId), LIMITS.classesPerTeacher);
      await tx
        .insertInto('classTeacher')
        .values(post)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return;
    }

    const alone = classesTaughtAlone(tx, post.teacherId).where('own.classId', '=', post.classId);
    if (await alone.executeTakeFirst()) throw refusal('HAND_OVER_FIRST');
    await tx
      .deleteFrom('classTeacher')
      .where((eb) => eb.and(post))
      .execute();
  });
  await announceStaff(context, instituteId);
  // This has a live room look again at whether they may be in it.
  context.bus.announce([post.teacherId], { topic: 'classes' });
  return {};
});

export const staff = { ...owner, staff: list, classTeachers, setClassTeacher };

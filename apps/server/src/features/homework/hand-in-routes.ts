import type { Inputs } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { sql } from 'kysely';
import { taughtHomework, taughtStudents } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import { exists, isoTime } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { pageOf } from '../../platform/paging';
import { forTeacher, found } from '../../platform/routes';
import { receivedColumns, withItems } from '../work/submissions';
import { taughtClassIds } from './assignments';
import { countedHandIn, isLate } from './columns';
import { editableHomework, oneHomework } from './drafts';
import { rollOf, taughtColumns } from './roll';

const routes = forTeacher.homework;

const HOMEWORK_IN_PAGE = 20;
const STUDENTS_IN_PAGE = 50;

export const homeworkList = routes.homeworkList.handler(
  async ({ context: { db, teacher }, input: { after } }) => {
    let page = editableHomework(db, teacher)
      .orderBy('homework.createdAt', 'desc')
      .orderBy('homework.id', 'desc')
      .limit(HOMEWORK_IN_PAGE + 1)
      .select(taughtColumns(teacher));
    if (after) {
      const last = taughtHomework(db, teacher)
        .where('homework.id', '=', after)
        .select(['homework.createdAt', 'homework.id']);
      page = page.where(sql<boolean>`(homework."createdAt", homework.id) < ${last}`);
    }
    const { rows, next } = pageOf(await page.execute(), HOMEWORK_IN_PAGE, 'id');
    return { homework: rows.map(({ counts, ...homework }) => ({ ...homework, ...counts })), next };
  },
);

function studentsOf(db: Database, teacher: Teacher, input: Inputs['homework']['handIns']) {
  const page = oneHomework(db, teacher, input.homeworkId)
    .crossJoinLateral(rollOf(teacher).as('roll'))
    .innerJoin('user', 'user.id', 'roll.userId')
    .orderBy('user.displayName')
    .orderBy('user.id')
    .limit(STUDENTS_IN_PAGE + 1)
    .select(['user.id', 'user.displayName'])
    .select(sql<string>`(select name from class where id = roll."classId")`.as('className'))
    .select((eb) => countedHandIn(eb.ref('user.id')).as('handIn'));
  if (!input.after) return page.execute();

  const last = taughtStudents(db, teacher.id)
    .where('user.id', '=', input.after)
    .select(['user.displayName', 'user.id'])
    .limit(1);
  return page.where(sql<boolean>`("user"."displayName", "user".id) > ${last}`).execute();
}

export const handIns = routes.handIns.handler(async ({ context: { db, teacher }, input }) => {
  const reminded = db
    .selectFrom('assignment')
    .where('homeworkId', '=', input.homeworkId)
    .where('classId', 'in', taughtClassIds(db, teacher))
    .select(isoTime(sql`max("remindedAt")`).as('at'));
  const { remindedAt, counts, ...homework } = found(
    await oneHomework(db, teacher, input.homeworkId)
      .select([...taughtColumns(teacher), reminded.as('remindedAt')])
      .executeTakeFirst(),
  );
  const { rows, next } = pageOf(await studentsOf(db, teacher, input), STUDENTS_IN_PAGE, 'id');
  return { homework: { ...homework, ...counts }, remindedAt, students: rows, next };
});

/** A hand-in made in another teacher's class shows its score, while its answers stay there. */
export const studentHandIns = routes.studentHandIns.handler(
  async ({ context: { db, teacher }, input: { homeworkId, studentId } }) => {
    const homework = oneHomework(db, teacher, homeworkId).where(
      exists(rollOf(teacher).where('membership.userId', '=', studentId)),
    );
    found(await homework.select('homework.id').executeTakeFirst());

    const submissions = await homework
      .innerJoin('submission', 'submission.homeworkId', 'homework.id')
      .where('submission.userId', '=', studentId)
      .orderBy('submission.isSurplus')
      .orderBy('submission.receivedAt')
      .limit(LIMITS.tries)
      .select([...receivedColumns, isLate.as('isLate')])
      .select((eb) => eb('submission.classId', 'in', taughtClassIds(db, teacher)).as('isTaught'))
      .execute();
    return { handIns: await withItems(db, submissions, ({ isTaught }) => Boolean(isTaught)) };
  },
);

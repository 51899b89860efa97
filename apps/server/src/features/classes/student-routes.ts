import { refusal } from '@icc/api';
import { LIMITS, normaliseClassCode } from '@icc/domain';
import { joinedClasses } from '../../platform/access';
import { now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { prepare } from '../../platform/database/prepare';
import type { RateLimit } from '../../platform/rate-limits';
import { ensureRoom, forStudent } from '../../platform/routes';
import { comingSessionsJson } from '../live/sessions';
import { dueHomework } from '../homework/columns';
import { courseStanding } from '../progress/lesson-progress';
import { joinedClassJson } from './columns';
import { announceClass } from './taught-class';

const routes = forStudent.classes;

const UNKNOWN_CODES: RateLimit = { name: 'class-code', times: 20, minutes: 15 };

const classCards = prepare<{ studentId: string }>()((db, arg) =>
  joinedClasses(db, arg('studentId'))
    .orderBy('membership.joinedAt')
    .select(dueHomework.as('dueHomework'))
    .select([joinedClassJson.as('class'), courseStanding.as('standing')])
    .select(comingSessionsJson.as('liveSessions')),
);

export const home = routes.home.handler(async ({ context: { db }, input }) => ({
  classes: (await classCards(db, input)).map((row) => ({
    ...row.class,
    dueHomework: row.dueHomework,
    ...row.standing,
    liveSessions: row.liveSessions,
  })),
}));

const classBehind = (db: Database, code: string, studentId: string) =>
  db
    .selectFrom('classCode')
    .innerJoin('class', 'class.id', 'classCode.classId')
    .innerJoin('course', 'course.id', 'class.courseId')
    .leftJoin('membership', (join) =>
      join.onRef('membership.classId', '=', 'class.id').on('userId', '=', studentId),
    )
    .where('code', '=', normaliseClassCode(code))
    .where('revokedAt', 'is', null)
    .where('course.archivedAt', 'is', null)
    .select(['class.id as classId', 'membership.status'])
    .executeTakeFirstOrThrow(() => refusal('CODE_NOT_RECOGNISED'));

async function admit(db: Database, classId: string, userId: string) {
  const members = db
    .selectFrom('membership')
    .where('classId', '=', classId)
    .where('endedAt', 'is', null);
  await ensureRoom(db, members, LIMITS.studentsPerClass);
  await ensureRoom(db, joinedClasses(db, userId), LIMITS.classesPerStudent);
  await db
    .insertInto('membership')
    .values({ classId, userId })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'classId'])
        .doUpdateSet({ status: 'active', endedAt: null })
        .where('membership.status', '=', 'left'),
    )
    .execute();
}

export const joinClass = routes.joinClass.handler(
  async ({ context, input: { studentId, code } }) => {
    const { db, rateLimits, caller } = context;
    const { classId, status } = await rateLimits.countFailure(UNKNOWN_CODES, caller.accountId, () =>
      classBehind(db, code, studentId),
    );
    if (status === 'removed') throw refusal('REMOVED_FROM_CLASS');
    if (status !== 'active') {
      await admit(db, classId, studentId);
      await announceClass(context, classId, [studentId]);
    }

    const joined = await joinedClasses(db, studentId)
      .where('class.id', '=', classId)
      .select(joinedClassJson.as('class'))
      .executeTakeFirstOrThrow(() => refusal('REMOVED_FROM_CLASS'));
    return { ...joined, alreadyJoined: status === 'active' };
  },
);

export const leaveClass = routes.leaveClass.handler(
  async ({ context, input: { studentId, classId } }) => {
    const { numUpdatedRows } = await context.db
      .updateTable('membership')
      .set({ status: 'left', endedAt: now })
      .where('userId', '=', studentId)
      .where('classId', '=', classId)
      .where('status', '=', 'active')
      .executeTakeFirst();
    if (numUpdatedRows) await announceClass(context, classId, [studentId]);
    return {};
  },
);

import { refusal } from '@icc/api';
import { normaliseClassCode } from '@icc/domain';
import { joinedClasses } from '../../platform/access';
import type { Database } from '../../platform/database/connect';
import { forStudentInOneTrip, prepareWithSession } from '../../platform/one-trip';
import type { RateLimit } from '../../platform/rate-limits';
import { forStudent } from '../../platform/routes';
import { comingSessionsJson } from '../live/sessions';
import { hifzOnHome } from '../hifz/columns';
import { dueHomework } from '../homework/columns';
import { unreadByStudent } from '../messages/unread';
import { courseStanding } from '../progress/lesson-progress';
import { correctionsOnHome, toCorrectionRow } from '../review/corrections';
import { joinedClassJson } from './columns';
import { admit, leave } from './membership';
import { announceClass } from './taught-class';

const routes = forStudent.classes;

const UNKNOWN_CODES: RateLimit = { name: 'class-code', times: 20, minutes: 15 };

const classCards = prepareWithSession<{ studentId: string }>()((db, arg) =>
  joinedClasses(db, arg('studentId'))
    .orderBy('class.archivedAt', (order) => order.desc().nullsFirst())
    .orderBy('membership.joinedAt')
    .select(unreadByStudent.as('unreadMessages'))
    .select(correctionsOnHome(db).as('corrections'))
    .select(dueHomework.as('dueHomework'))
    .select(hifzOnHome.as('hifz'))
    .select([joinedClassJson.as('class'), courseStanding.as('standing')])
    .select(comingSessionsJson.as('liveSessions')),
);

export const home = forStudentInOneTrip.classes.home.handler(async ({ context, input }) => ({
  classes: (await classCards(context, input)).map((row) => ({
    dueHomework: row.class.isArchived ? [] : row.dueHomework,
    corrections: row.corrections?.map(toCorrectionRow) ?? null,
    hifz: row.hifz,
    unreadMessages: row.unreadMessages,
    liveSessions: row.liveSessions,
    ...row.class,
    ...row.standing,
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
    .where('class.archivedAt', 'is', null)
    .where('course.archivedAt', 'is', null)
    .select(['class.id as classId', 'membership.status'])
    .executeTakeFirstOrThrow(() => refusal('CODE_NOT_RECOGNISED'));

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
    const hasLeft = await leave(context.db, classId, studentId);
    if (hasLeft) await announceClass(context, classId, [studentId]);
    return {};
  },
);

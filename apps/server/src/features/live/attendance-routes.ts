import { sql } from 'kysely';
import { anyOf, countOf, isoTime, now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import type { Operand } from '../../platform/database/prepare';
import { pageOf } from '../../platform/paging';
import { forTeacher, found } from '../../platform/routes';
import { taughtClass } from '../classes/taught-class';
import { mark, recordedMark, registers } from './register';
import { atInstituteTime } from './schedule';
import { classColumns, sessionColumns, taughtSession, taughtSessions } from './sessions';

const routes = forTeacher.live;

const PAGE = 20;

const register = (db: Database, sessionId: Operand) =>
  registers(db).where('held.id', '=', sessionId);

const heldSessionsOf = (db: Database, teacherId: string) =>
  taughtSessions(db, teacherId)
    .select([...sessionColumns, ...classColumns])
    .select(sql<boolean>`"liveSession"."openedAt" is not null`.as('isOnline'));

export const heldSessions = routes.heldSessions.handler(
  async ({ context: { db, teacher }, input: { after } }) => {
    const students = register(db, sql.ref<string>('liveSession.id'));
    const isOlder = sql<boolean>`("liveSession"."startsAt", "liveSession".id)
      < (select "startsAt", id from "liveSession" where id = ${after})`;

    const rows = await heldSessionsOf(db, teacher.id)
      .where('liveSession.status', '=', 'ended')
      .$if(after !== undefined, (query) => query.where(isOlder))
      .orderBy('liveSession.startsAt', 'desc')
      .orderBy('liveSession.id', 'desc')
      .limit(PAGE + 1)
      .select([
        countOf(students).as('studentCount'),
        countOf(students.where(mark, 'in', ['present', 'late'])).as('attendedCount'),
      ])
      .execute();
    const { rows: sessions, next } = pageOf(rows, PAGE, 'id');
    return { sessions, next };
  },
);

export const createRegister = routes.createRegister.handler(
  async ({ context: { db, teacher }, input: { classId, title, localStart } }) => {
    await taughtClass(db, teacher, classId);
    const startsAt = atInstituteTime(teacher, localStart);
    return db
      .insertInto('liveSession')
      .values({ classId, title: title.trim(), startsAt, status: 'ended', endedAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
  },
);

/** A room that was opened by mistake would otherwise mark its whole class absent for good. */
export const deleteRegister = routes.deleteRegister.handler(
  async ({ context: { db, teacher }, input: { sessionId } }) => {
    await taughtSession(db, teacher.id, sessionId);
    const joined = register(db, sessionId).where('participant.joinedAt', 'is not', null);
    await db
      .deleteFrom('liveSession')
      .where('id', '=', sessionId)
      .where('status', '=', 'ended')
      .where((eb) => eb.not(eb.exists(joined)))
      .execute();
    return {};
  },
);

export const attendance = routes.attendance.handler(
  async ({ context: { db, teacher }, input: { sessionId } }) => ({
    session: await heldSessionsOf(db, teacher.id)
      .where('liveSession.id', '=', sessionId)
      .executeTakeFirst()
      .then(found),
    students: await register(db, sessionId)
      .innerJoin('user', 'user.id', 'membership.userId')
      .orderBy('displayName')
      .orderBy('user.id')
      .select([
        'user.id',
        'displayName',
        mark.as('mark'),
        sql<boolean>`${mark} <> ${recordedMark}`.as('isCorrected'),
        isoTime(sql.ref('participant.joinedAt')).$castTo<string | null>().as('joinedAt'),
        sql<number>`ceil(coalesce(participant.seconds, 0) / 60)`.as('minutes'),
      ])
      .execute(),
  }),
);

export const markAttendance = routes.markAttendance.handler(
  async ({ context: { db, teacher }, input }) => {
    await taughtSession(db, teacher.id, input.sessionId);
    await db
      .insertInto('participant')
      .columns(['sessionId', 'userId', 'mark'])
      .expression(
        register(db, input.sessionId)
          .where('membership.userId', '=', anyOf(input.studentIds))
          .select(['held.id', 'membership.userId', sql`${input.mark}::attendance_mark`.as('mark')]),
      )
      .onConflict((conflict) =>
        conflict.columns(['sessionId', 'userId']).doUpdateSet({ mark: input.mark }),
      )
      .execute();
    return {};
  },
);

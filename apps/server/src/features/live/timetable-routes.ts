import { refusal } from '@icc/api';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connect';
import { forTeacher } from '../../platform/routes';
import { end, open } from './open-and-end';
import { schedule } from './schedule';
import {
  announceTimetable,
  classColumns,
  isOpenOrAwaited,
  sessionColumns,
  taughtSession,
  taughtSessions,
} from './sessions';

const routes = forTeacher.live;

export const comingSessions = routes.comingSessions.handler(async ({ context }) => {
  const { db, teacher, liveRooms } = context;
  const firstOfEachSeries = taughtSessions(db, teacher.id)
    .where(isOpenOrAwaited)
    .distinctOn(['seriesId', 'liveSession.status'])
    .orderBy('seriesId')
    .orderBy('liveSession.status')
    .orderBy('liveSession.startsAt')
    .select([...sessionColumns, ...classColumns])
    .select(sql<number>`count(*) over (partition by "seriesId", status) - 1`.as('laterCount'));

  const sessions = await db
    .selectFrom(firstOfEachSeries.as('first'))
    .orderBy('status', 'desc')
    .orderBy('startsAt')
    .selectAll()
    .execute();
  return { isSetUp: liveRooms !== undefined, sessions };
});

const laterInSeries = (db: Database, sessionId: string) =>
  db
    .selectFrom('liveSession as given')
    .innerJoin('liveSession', 'liveSession.classId', 'given.classId')
    .where('given.id', '=', sessionId)
    .whereRef('liveSession.seriesId', '=', 'given.seriesId')
    .whereRef('liveSession.startsAt', '>', 'given.startsAt')
    .where('liveSession.status', '=', 'scheduled');

export const laterSessions = routes.laterSessions.handler(
  async ({ context: { db, teacher }, input: { sessionId } }) => {
    await taughtSession(db, teacher.id, sessionId);
    const later = laterInSeries(db, sessionId).orderBy('liveSession.startsAt');
    return { sessions: await later.select(sessionColumns).execute() };
  },
);

export const scheduleSessions = routes.scheduleSessions.handler(async ({ context, input }) => {
  await schedule(context.db, context.teacher, input);
  await announceTimetable(context, input.classId);
  return {};
});

export const cancelSession = routes.cancelSession.handler(
  async ({ context, input: { sessionId, andLater } }) => {
    const { db, teacher } = context;
    const { classId } = await taughtSession(db, teacher.id, sessionId);
    const later = laterInSeries(db, sessionId).select('liveSession.id');
    await db
      .deleteFrom('liveSession')
      .where('status', '=', 'scheduled')
      .where((eb) =>
        eb.or([eb('id', '=', sessionId), ...(andLater ? [eb('id', 'in', later)] : [])]),
      )
      .execute();
    await announceTimetable(context, classId);
    return {};
  },
);

export const openSession = routes.openSession.handler(async ({ context, input }) => {
  const { db, teacher, liveRooms } = context;
  if (!liveRooms) throw refusal('LIVE_NOT_SET_UP');
  const session = await db
    .transaction()
    .execute((tx) => open(tx, teacher, input.classId, input.sessionId));
  await announceTimetable(context, input.classId);
  return session;
});

export const endSession = routes.endSession.handler(async ({ context, input: { sessionId } }) => {
  await taughtSession(context.db, context.teacher.id, sessionId);
  await end(context, sessionId);
  return {};
});

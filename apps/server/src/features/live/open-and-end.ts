import { LIMITS } from '@icc/domain';
import { sql } from 'kysely';
import type { Teacher } from '../../platform/caller';
import { fromNow, now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import type { Role } from '../../platform/database/tables';
import { defineJob, type Job } from '../../platform/jobs';
import { found } from '../../platform/routes';
import type { Services } from '../../platform/services';
import { runningClass } from '../classes/taught-class';
import { notify } from '../notifications/notify';
import { announceRoom, announceTimetable, isAwaited } from './sessions';

const LOOK_IN_AGAIN = { runAt: fromNow('5 minutes') };

/** "Open now", shortly before a scheduled class or during it, means that class. */
async function scheduledToOpen(tx: Database, classId: string, sessionId?: string) {
  const sessions = tx.selectFrom('liveSession').where('classId', '=', classId).select('id');
  if (sessionId) {
    const named = sessions.where('id', '=', sessionId).where('status', '=', 'scheduled');
    return found(await named.executeTakeFirst());
  }
  return sessions
    .where(isAwaited)
    .where('startsAt', '<', fromNow('30 minutes'))
    .orderBy('startsAt')
    .executeTakeFirst();
}

/** A class has one room at a time: if one is open, this is it. */
export async function open(tx: Database, teacher: Teacher, classId: string, sessionId?: string) {
  await runningClass(tx, teacher, classId);
  await tx.selectFrom('class').where('id', '=', classId).forNoKeyUpdate().execute();
  const already = await tx
    .selectFrom('liveSession')
    .where('classId', '=', classId)
    .where('status', '=', 'open')
    .select('id')
    .executeTakeFirst();
  if (already) return already;

  const opened = { status: 'open', openedAt: now } as const;
  const session = await tx
    .insertInto('liveSession')
    .values({ ...(await scheduledToOpen(tx, classId, sessionId)), classId, ...opened })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(opened))
    .returning('id')
    .executeTakeFirstOrThrow();
  await notify(tx, { kind: 'live', classId, subjectId: session.id, ttlMinutes: 10 });
  await endIfForgotten.enqueue(tx, session.id, LOOK_IN_AGAIN);
  return session;
}

export async function end(services: Services, sessionId: string) {
  const ended = await services.db.transaction().execute(async (tx) => {
    const session = await tx
      .updateTable('liveSession')
      .set({ status: 'ended', endedAt: now, floorId: null, board: null, pointer: null })
      .where('id', '=', sessionId)
      .where('status', '=', 'open')
      .returning('classId')
      .executeTakeFirst();
    if (session) await closeRoom.enqueue(tx, sessionId);
    return session;
  });
  if (!ended) return;
  announceRoom(services, sessionId);
  await announceTimetable(services, ended.classId);
}

export const closeRoom = defineJob('closeRoom', async ({ db, liveRooms }, id) => {
  const session = await db
    .selectFrom('liveSession')
    .where('id', '=', id)
    .select('roomName')
    .executeTakeFirst();
  if (session) await liveRooms?.closeRoom(session.roomName);
});

const noneSeenFor = (role: Role, minutes: number) => sql<boolean>`(
  select coalesce(max("seenAt"), "liveSession"."openedAt")
  from participant join "user" on "user".id = "userId"
  where "sessionId" = "liveSession".id and role = ${role}
) < ${fromNow(`${-minutes} minutes`)}`;

/** The teacher has closed their laptop, or left the room open in a tab after everyone has gone. */
export const endIfForgotten: Job = defineJob('endIfForgotten', async (services, id) => {
  const session = await services.db
    .selectFrom('liveSession')
    .where('id', '=', id)
    .where('status', '=', 'open')
    .select((eb) =>
      eb('openedAt', '<', fromNow(`${-LIMITS.liveMinutes} minutes`))
        .or(noneSeenFor('teacher', 15))
        .or(noneSeenFor('student', 60))
        .as('isForgotten'),
    )
    .executeTakeFirst();
  if (!session) return;
  if (session.isForgotten) await end(services, id);
  else await endIfForgotten.enqueue(services.db, id, LOOK_IN_AGAIN);
});

import { refusal } from '@icc/api';
import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { joinedClasses, taughtClasses } from '../../platform/access';
import { studentsOfClass, teachersOfClass } from '../../platform/audiences';
import { isoTime } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import type { DB, LiveStatus } from '../../platform/database/tables';
import { found } from '../../platform/routes';
import type { Services } from '../../platform/services';

const eb = expressionBuilder<DB, 'class' | 'liveSession'>();

export const taughtSessions = (db: Database, teacherId: string) =>
  taughtClasses(db, teacherId).innerJoin('liveSession', 'liveSession.classId', 'class.id');

const FACTS = [
  'liveSession.classId',
  'liveSession.status',
  'liveSession.roomName',
  'class.courseId',
] as const;

/** Refuses a session of a class that this teacher doesn't teach. */
export const taughtSession = (db: Database, teacherId: string, sessionId: string) =>
  taughtSessions(db, teacherId)
    .where('liveSession.id', '=', sessionId)
    .select(FACTS)
    .executeTakeFirst()
    .then(found);

/** Refuses a session of a class of which this student isn't an active member. */
export const joinedSession = (db: Database, studentId: string, sessionId: string) =>
  joinedClasses(db, studentId)
    .innerJoin('liveSession', 'liveSession.classId', 'class.id')
    .leftJoin('participant', (join) =>
      join.onRef('sessionId', '=', 'liveSession.id').on('participant.userId', '=', studentId),
    )
    .where('liveSession.id', '=', sessionId)
    .select([...FACTS, 'participant.isRemoved'])
    .executeTakeFirst()
    .then(found);

/** Refuses a room that this person can't be in now. */
export function enterable<Session extends { status: LiveStatus; isRemoved?: boolean | null }>(
  session: Session,
) {
  if (session.status === 'ended') throw refusal('CLASS_ENDED');
  if (session.status === 'scheduled') throw refusal('CLASS_NOT_OPEN');
  if (session.isRemoved) throw refusal('REMOVED_FROM_CLASS');
  return session;
}

export const sessionColumns = [
  'liveSession.id',
  'liveSession.title',
  'liveSession.status',
  'liveSession.minutes',
  isoTime(eb.ref('liveSession.startsAt')).as('startsAt'),
] as const;

export const classColumns = ['class.id as classId', 'class.name as className'] as const;

/** A teacher may be late, so a class is awaited until it should have finished. */
export const isAwaited = sql<boolean>`(
  "liveSession".status = 'scheduled'
  and "liveSession"."startsAt" + make_interval(mins => "liveSession".minutes) > now()
)`;

export const isOpenOrAwaited = eb('liveSession.status', '=', 'open').or(isAwaited);

const ON_HOME = 3;

/** A class's open session, and then its next few. */
export const comingSessionsJson = jsonArrayFrom(
  eb
    .selectFrom('liveSession')
    .whereRef('liveSession.classId', '=', 'class.id')
    .where(isOpenOrAwaited)
    .orderBy('liveSession.status', 'desc')
    .orderBy('liveSession.startsAt')
    .limit(sql.lit(ON_HOME))
    .select(sessionColumns),
);

export async function announceTimetable({ db, bus }: Services, classId: string) {
  const everyone = await Promise.all([teachersOfClass(db, classId), studentsOfClass(db, classId)]);
  bus.announce(everyone.flat(), { topic: 'live' });
}

/** Has every process read the room again, and show it to those whom it serves. */
export const announceRoom = ({ bus }: Services, liveSessionId: string) =>
  bus.send({ type: 'room', liveSessionId });

import type { Block } from '@icc/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../../platform/database/connect';
import { prepare } from '../../../platform/database/prepare';
import { isPresent } from './presence';

const THIS_CLASS = sql.ref<string>('liveSession.classId');

/** The class's teachers and active members, whether or not they have come: raised hands first. */
function peopleOfClass(db: Database) {
  const ids = db
    .selectFrom('membership')
    .where('classId', '=', THIS_CLASS)
    .where('endedAt', 'is', null)
    .select('userId as id')
    .unionAll(
      db.selectFrom('classTeacher').where('classId', '=', THIS_CLASS).select('teacherId as id'),
    );

  return db
    .selectFrom(ids.as('person'))
    .innerJoin('user', 'user.id', 'person.id')
    .leftJoin('participant', (join) =>
      join.onRef('userId', '=', 'user.id').on('sessionId', '=', sql.ref<string>('liveSession.id')),
    )
    .orderBy('handRaisedAt')
    .orderBy('displayName')
    .orderBy('user.id')
    .select(['user.id', 'role', 'displayName', 'connectionId', 'feeds', 'isRemoved'])
    .select([isPresent.as('isPresent'), sql<boolean>`"handRaisedAt" is not null`.as('hasHandUp')]);
}

const roomRows = prepare<{ sessionId: string; knownBoardId: string }>()((db, arg) =>
  db
    .selectFrom('liveSession')
    .innerJoin('class', 'class.id', 'liveSession.classId')
    .innerJoin('course', 'course.id', 'class.courseId')
    .where('liveSession.id', '=', arg('sessionId'))
    .where('liveSession.status', '=', 'open')
    .where('course.archivedAt', 'is', null)
    .select(['roomName', 'floorId', 'pointer', 'boardId'])
    .select([
      sql<Block | null>`case when "boardId" <> ${arg('knownBoardId')} then board end`.as('board'),
      jsonArrayFrom(peopleOfClass(db)).as('people'),
    ]),
);

export type RoomState = Awaited<ReturnType<typeof roomRows>>[number];

/** Null once the class is over. A board that is already known isn't fetched again. */
export async function readRoom(db: Database, sessionId: string, known: Block | null) {
  const [room] = await roomRows(db, { sessionId, knownBoardId: known?.id ?? '' });
  if (!room) return null;
  return room.boardId === known?.id ? { ...room, board: known } : room;
}

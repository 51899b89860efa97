import type { Inputs } from '@icc/api';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connect';

/** Needs `membership`. Announcements from before a student joined are shown, but aren't news. */
export const unreadByStudent = sql<number>`(
  select (
    select count(*) from message
    where message."studentId" = membership."userId" and message."classId" = membership."classId"
      and message.position > seen.position and message.kind = 'reply'
  ) + (
    select count(*) from message
    where message."studentId" is null and message."classId" = membership."classId"
      and message.position > seen.position and message."sentAt" >= membership."joinedAt"
  )
  from (
    select coalesce(max("readByStudent"), 0) as position from thread
    where thread."studentId" = membership."userId" and thread."classId" = membership."classId"
  ) as seen
)`;

/** Only ever moves forward, and says whether it did. Check first that the reader may see it. */
export async function markRead(
  db: Database,
  marker: 'readByStudent' | 'readByTeacher',
  { classId, studentId, messageId }: Inputs['messages']['readThread'],
) {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('thread')
    .columns(['studentId', 'classId', marker])
    .expression(
      db
        .selectFrom('message')
        .where('id', '=', messageId)
        .where('classId', '=', classId)
        .where((eb) => eb('studentId', '=', studentId).or('studentId', 'is', null))
        .select([sql`${studentId}::uuid`.as('studentId'), 'classId', 'position']),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['studentId', 'classId'])
        .doUpdateSet((eb) => ({ [marker]: eb.ref(`excluded.${marker}`) }))
        .whereRef(`thread.${marker}`, '<', `excluded.${marker}`),
    )
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

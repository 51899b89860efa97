import type { Inputs } from '@icc/api';
import { MOST_COUNTED } from '@icc/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connect';

const ONE_TOO_MANY = sql.lit(MOST_COUNTED + 1);

/** Needs `membership`. Announcements from before a student joined are shown, but aren't news. */
export const unreadByStudent = sql<number>`(
  select least(count(*), ${ONE_TOO_MANY})
  from (
    select coalesce(max("readByStudent"), 0) as position from thread
    where thread."studentId" = membership."userId" and thread."classId" = membership."classId"
  ) as seen, lateral (
    (
      select true as "isNews" from message
      where message."studentId" = membership."userId" and message."classId" = membership."classId"
        and message.position > seen.position and message.kind = 'reply'
      limit ${ONE_TOO_MANY}
    ) union all (
      select message."sentAt" >= membership."joinedAt" from message
      where message."studentId" is null and message."classId" = membership."classId"
        and message.position > seen.position
      order by message.position desc limit ${ONE_TOO_MANY}
    )
  ) as later
  where "isNews"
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

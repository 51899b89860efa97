import type { PushMessage } from '@icc/ports';
import { sql } from 'kysely';
import { exists, now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { PUSH_STRINGS } from './strings';

/** The pushes of a batch that are still worth sending, each in its student's language. */
export async function unsentPushes(db: Database, batchId: string) {
  const rows = await db
    .selectFrom('push')
    .innerJoin('notification', 'notification.id', 'push.notificationId')
    .innerJoin('user', 'user.id', 'notification.userId')
    .innerJoin('class', 'class.id', 'notification.classId')
    .innerJoin('membership', (join) =>
      join.onRef('membership.userId', '=', 'user.id').onRef('membership.classId', '=', 'class.id'),
    )
    .where('push.batchId', '=', batchId)
    .where('push.receiptId', 'is', null)
    .where('push.expiresAt', '>', now)
    .where('membership.endedAt', 'is', null)
    .select((eb) => [
      'push.id',
      'push.token',
      'user.language',
      'user.displayName',
      'class.name',
      'notification.kind',
      'notification.userId as studentId',
      'notification.classId',
      'notification.subjectId',
      sql<number>`ceil(extract(epoch from push."expiresAt" - now()))`.as('ttlSeconds'),
      exists(
        eb
          .selectFrom('user as sibling')
          .whereRef('sibling.authSubject', '=', 'user.authSubject')
          .whereRef('sibling.id', '<>', 'user.id')
          .where('sibling.role', '=', 'student'),
      ).as('hasSiblings'),
    ])
    .execute();

  return rows.map(({ id, token, ttlSeconds, kind, studentId, classId, subjectId, ...row }) => {
    const message: PushMessage = {
      token,
      ttlSeconds,
      // A child's name leaves the server only where it tells a family whose news this is.
      title: row.hasSiblings
        ? `\u2068${row.displayName}\u2069 · \u2068${row.name}\u2069`
        : row.name,
      body: PUSH_STRINGS[kind][row.language],
      data: { kind, studentId, classId, subjectId },
    };
    return { id, token, message };
  });
}

import { randomUUID } from 'node:crypto';
import type { Notification, NotificationKind } from '@icc/api';
import { sql } from 'kysely';
import { anyOf, fromNow, now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { sendPushes } from './deliver';

/** After a push, further changes of that kind to the same subject send nothing for this long. */
const QUIET_MINUTES: Record<NotificationKind, number> = {
  // A teacher may meet one child's answers at any point in an evening's marking.
  graded: 4 * 60,
  homework: 10,
  reminder: 10,
  reply: 2,
  announcement: 2,
  live: 2,
};

const THREE_DAYS = 3 * 24 * 60;

interface Notice extends Omit<Notification, 'studentId' | 'classId'> {
  /** A student who is in several of them is told once. */
  classId: string | string[];
  /** Everyone in the class, when left out. Only its present members are ever told. */
  studentIds?: readonly string[];
  /** How long it is worth delivering to a phone that is switched off. */
  ttlMinutes?: number;
  /** When the work that it answers arrived. A push from before then was about other work. */
  receivedAt?: Date;
}

/** Pass the transaction of the cause, so that both happen or neither does. */
export async function notify(tx: Database, notice: Notice) {
  const {
    studentIds,
    kind,
    classId,
    subjectId,
    ttlMinutes = THREE_DAYS,
    receivedAt = null,
  } = notice;
  const quietFrom = sql<Date>`greatest(${fromNow(`${-QUIET_MINUTES[kind]} minutes`)}, ${receivedAt})`;
  const batchId = randomUUID();
  const members = tx
    .selectFrom('membership')
    .where('classId', '=', anyOf([classId].flat()))
    .where('endedAt', 'is', null)
    .$call((all) => (studentIds ? all.where('userId', '=', anyOf(studentIds)) : all))
    .distinctOn('userId')
    // Two calls at once then lock their rows in the same order.
    .orderBy('userId')
    .select([
      'userId',
      'classId',
      sql`${kind}`.as('kind'),
      sql`${subjectId}::uuid`.as('subjectId'),
    ]);

  const { numInsertedOrUpdatedRows } = await tx
    .with('raised', (db) =>
      db
        .insertInto('notification')
        .columns(['userId', 'classId', 'kind', 'subjectId'])
        .expression(members)
        .onConflict((conflict) =>
          conflict
            .columns(['userId', 'kind', 'subjectId'])
            .doUpdateSet((eb) => ({ classId: eb.ref('excluded.classId'), raisedAt: now }))
            .where('notification.raisedAt', '<', quietFrom),
        )
        .returning(['id', 'userId']),
    )
    .insertInto('push')
    .columns(['notificationId', 'token', 'batchId', 'expiresAt'])
    .expression((eb) =>
      eb
        .selectFrom('raised')
        .innerJoin('user', 'user.id', 'raised.userId')
        .innerJoin('session', 'session.accountId', 'user.authSubject')
        .innerJoin('pushToken', 'pushToken.sessionId', 'session.id')
        .where('session.expiresAt', '>', now)
        .select([
          'raised.id',
          'pushToken.token',
          sql`${batchId}::uuid`.as('batchId'),
          fromNow(`${ttlMinutes} minutes`).as('expiresAt'),
        ]),
    )
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) await sendPushes.enqueue(tx, batchId);
}

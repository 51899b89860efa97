import { refusal } from '@icc/api';
import type { Feed } from '@icc/domain';
import { sql } from 'kysely';
import { anyOf, now } from '../../../platform/database/columns';
import type { Database } from '../../../platform/database/connect';
import type { Ticket } from './tickets';

/** A process that dies leaves its connections' rows behind, so presence also has to be renewed. */
export const isPresent = sql<boolean>`(
  participant."connectionId" is not null and participant."seenAt" > now() - interval '20 seconds'
)`;

const seenNow = {
  seenAt: now,
  seconds: sql<number>`participant.seconds
    + case when ${isPresent} then extract(epoch from now() - participant."seenAt") else 0 end`,
};

/** A ticket serves once, and one that was held up on the way can't unseat a newer one. */
export async function arrive(db: Database, connectionId: string, ticket: Ticket) {
  const { sessionId, userId } = ticket;
  const connection = { connectionId, ticketAt: new Date(ticket.issuedAt), feeds: '[]' };
  await db
    .insertInto('participant')
    .values({ sessionId, userId, ...connection, joinedAt: now, seenAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['sessionId', 'userId'])
        .doUpdateSet({
          ...connection,
          ...seenNow,
          joinedAt: sql`coalesce(participant."joinedAt", now())`,
        })
        .where(sql<boolean>`coalesce(participant."ticketAt" < excluded."ticketAt", true)`),
    )
    .returning('userId')
    .executeTakeFirstOrThrow(() => refusal('CLASS_NOT_OPEN'));
}

const connections = (db: Database, ids: string[]) =>
  db.updateTable('participant').where('connectionId', '=', anyOf(ids));

export const renew = (db: Database, connectionIds: string[]) =>
  connections(db, connectionIds).set(seenNow).execute();

export const saveFeeds = (db: Database, connectionId: string, feeds: Feed[]) =>
  connections(db, [connectionId])
    .set({ feeds: JSON.stringify(feeds) })
    .execute();

/** A raised hand and the floor are kept, so that a drop costs nobody their turn. */
export const depart = (db: Database, connectionId: string) =>
  connections(db, [connectionId])
    .set({ ...seenNow, connectionId: null, feeds: '[]' })
    .execute();

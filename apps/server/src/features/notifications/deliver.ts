import type { PushFailure, PushTicket } from '@icc/ports';
import { sql } from 'kysely';
import { anyOf, fromNow } from '../../platform/database/columns';
import { defineJob, type Job } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { unsentPushes } from './unsent';

const PER_CALL = 100;
const WHEN_RECEIPTS_ARE_READY = { runAt: fromNow('15 minutes') };

type Push = Record<'id' | 'token', string>;

const inCalls = <T>(items: T[]) =>
  Array.from({ length: Math.ceil(items.length / PER_CALL) }, (_, call) =>
    items.slice(call * PER_CALL, (call + 1) * PER_CALL),
  );

async function recordFailure({ db, log }: Services, { id, token }: Push, failure: PushFailure) {
  if (failure.status === 'invalidToken') {
    await db.deleteFrom('pushToken').where('token', '=', token).execute();
  } else if (failure.status === 'busy') {
    await db.updateTable('push').set({ receiptId: null }).where('id', '=', id).execute();
  } else {
    log.warn({ reason: failure.reason }, 'The push provider refused a notification');
    await db.deleteFrom('push').where('id', '=', id).execute();
  }
}

async function recordTickets(services: Services, pushes: Push[], tickets: PushTicket[]) {
  const answered = pushes.flatMap(({ id, token }, at) => {
    const ticket = tickets[at];
    return ticket ? { id, token, ...ticket } : [];
  });
  await sql`
    update push set "receiptId" = ticket."receiptId", "sentAt" = now()
    from jsonb_to_recordset(${JSON.stringify(answered)}) as ticket (id uuid, "receiptId" text)
    where push.id = ticket.id and ticket."receiptId" is not null`.execute(services.db);

  for (const ticket of answered) {
    if (ticket.status !== 'accepted') await recordFailure(services, ticket, ticket);
  }
}

/** Tickets are stored as they come, so a second try sends only what the first did not. */
export const sendPushes: Job = defineJob('sendPushes', async (services, batchId) => {
  const { db, pushSender } = services;
  let isBusy = false;

  for (const pushes of inCalls(await unsentPushes(db, batchId))) {
    const tickets = (await pushSender?.send(pushes.map(({ message }) => message))) ?? [];
    await recordTickets(services, pushes, tickets);
    isBusy ||= tickets.some(({ status }) => status === 'busy');
  }

  if (isBusy) throw new Error('The push provider was too busy to take every notification.');

  await db
    .deleteFrom('push')
    .where('batchId', '=', batchId)
    .where('receiptId', 'is', null)
    .execute();
  await readReceipts.enqueue(db, batchId, WHEN_RECEIPTS_ARE_READY);
});

export const readReceipts: Job = defineJob('readReceipts', async (services, batchId) => {
  const { db, pushSender } = services;
  const sent = await db
    .selectFrom('push')
    .where('batchId', '=', batchId)
    .where('receiptId', 'is not', null)
    // The provider keeps a receipt for a day.
    .select([
      'id',
      'token',
      'receiptId',
      sql<boolean>`"sentAt" < ${fromNow('-1 days')}`.as('isOld'),
    ])
    .$narrowType<{ receiptId: string }>()
    .execute();
  const finished: string[] = [];
  let next: Job | undefined;

  for (const pushes of inCalls(sent)) {
    const receipts = await pushSender?.receipts(pushes.map(({ receiptId }) => receiptId));
    for (const push of pushes) {
      const receipt = receipts?.[push.receiptId];
      if (receipt && receipt.status !== 'delivered') await recordFailure(services, push, receipt);
      else if (receipt || push.isOld) finished.push(push.id);
      else next ??= readReceipts;
      if (receipt?.status === 'busy') next = sendPushes;
    }
  }

  await db.deleteFrom('push').where('id', '=', anyOf(finished)).execute();
  await next?.enqueue(db, batchId, WHEN_RECEIPTS_ARE_READY);
});

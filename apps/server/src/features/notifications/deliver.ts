import type { PushFailure } from '@icc/ports';
import { sql } from 'kysely';
import { anyOf, fromNow, now } from '../../platform/database/columns';
import { defineJob, type Job } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { unsentPushes } from './unsent';

const PER_CALL = 100;
const WHEN_RECEIPTS_ARE_READY = { runAt: fromNow('15 minutes') };

const inCalls = <T>(items: T[]) =>
  Array.from({ length: Math.ceil(items.length / PER_CALL) }, (_, call) =>
    items.slice(call * PER_CALL, (call + 1) * PER_CALL),
  );

async function recordFailure(
  { db, log }: Services,
  { id, token }: { id: string; token: string },
  failure: PushFailure,
) {
  if (failure.status === 'invalidToken') {
    await db.deleteFrom('pushToken').where('token', '=', token).execute();
  } else if (failure.status === 'busy') {
    await db.updateTable('push').set({ receiptId: null }).where('id', '=', id).execute();
  } else {
    log.warn({ reason: failure.reason }, 'The push provider refused a notification');
    await db.deleteFrom('push').where('id', '=', id).execute();
  }
}

/** Tickets are stored as they come, so a second try sends only what the first did not. */
export const sendPushes: Job = defineJob('sendPushes', async (services, batchId) => {
  const { db, pushSender } = services;
  let isBusy = false;

  for (const pushes of inCalls(await unsentPushes(db, batchId))) {
    const tickets = (await pushSender?.send(pushes.map(({ message }) => message))) ?? [];
    for (const [index, push] of pushes.entries()) {
      const ticket = tickets[index];
      if (ticket?.status === 'accepted') {
        const sent = { receiptId: ticket.receiptId, sentAt: now };
        await db.updateTable('push').set(sent).where('id', '=', push.id).execute();
      } else if (ticket) {
        isBusy ||= ticket.status === 'busy';
        await recordFailure(services, push, ticket);
      }
    }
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

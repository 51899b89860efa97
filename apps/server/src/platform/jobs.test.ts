import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startWorld } from '../../test/world';
import { discardUnusedFile } from '../features/media/stored-files';
import { freeAbandonedJobs } from './abandoned-jobs';
import { fromNow } from './database/columns';

const { db, services } = await startWorld();

test('a scheduled sweep that fails is logged, and kept for another try', async () => {
  const warn = vi.spyOn(services.log, 'warn');
  await sql`alter table "emailCode" rename to mislaid`.execute(db);
  await sql`select graphile_worker.add_job('sweepTokens')`.execute(db);

  const failed = sql`select task_identifier from graphile_worker.jobs where last_error is not null`;
  await expect
    .poll(async () => (await failed.execute(db)).rows, { timeout: 20_000 })
    .toContainEqual({ task_identifier: 'sweepTokens' });
  expect(warn.mock.calls.map(([{ job }]) => job)).toContain('sweepTokens');
});

test('a long job keeps its lock until its process falls silent', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const endless = new Promise((finish) => onTestFinished(finish));
  const deleting = vi.spyOn(services.files, 'delete').mockReturnValue(endless);
  await discardUnusedFile.enqueue(db, randomUUID());
  await expect.poll(() => deleting.mock.calls, { timeout: 20_000 }).toHaveLength(1);

  async function isStillLocked() {
    await freeAbandonedJobs(services);
    const old = sql`select from graphile_worker.jobs where locked_at < ${fromNow('-5 minutes')}`;
    return (await old.execute(db)).rows.length > 0;
  }
  vi.advanceTimersByTime(60_000);
  await expect.poll(() => db.selectFrom('busyRunner').execute()).toHaveLength(1);
  await sql`update graphile_worker._private_jobs set locked_at = locked_at - interval '20 minutes'`.execute(
    db,
  );
  expect(await isStillLocked()).toBe(true);

  vi.clearAllTimers();
  await db
    .updateTable('busyRunner')
    .set({ seenAt: fromNow('-6 minutes') })
    .execute();
  expect(await isStillLocked()).toBe(false);
});

import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { startWorld } from '../../test/world';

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

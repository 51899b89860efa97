import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { restorePoint } from './restore-point';

const DUE_JOBS = sql`select task_identifier from graphile_worker.jobs where run_at <= now()`;

/** Keeps the database as it now stands, to tell what changes and to go back. */
export async function checkpoint({ db }) {
  const settle = () =>
    vi.waitFor(async () => expect((await DUE_JOBS.execute(db)).rows).toEqual([]), 30_000);

  const tables = (await db.introspection.getTables())
    .filter(({ schema, name }) => schema === 'public' && name !== 'rateLimit')
    .map(({ name }) => name);
  const digestOf = (name) =>
    sql`(select md5(string_agg(t::text, '' order by t::text)) from ${sql.table(name)} as t)`;
  const digests = db.selectNoFrom(tables.map((name) => digestOf(name).as(name)));

  await settle();
  const before = await digests.executeTakeFirst();

  return {
    /** Waits for the jobs that are due. */
    settle,
    restore: await restorePoint(db),
    async changedTables() {
      const after = await digests.executeTakeFirst();
      return tables.filter((name) => after[name] !== before[name]);
    },
  };
}

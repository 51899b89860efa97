import { sql } from 'kysely';
import { fromNow, now } from './database/columns';
import type { Services } from './services';

// The jobs of a process that was killed would stay locked for four hours. They are freed after five
// minutes instead, unless their runner has said meanwhile that it is still at work.

const BEAT_MS = 60_000;
const LATELY = fromNow('-5 minutes');

export async function whileBusy({ db, log }: Services, runnerId: string, work: Promise<void>) {
  const beat = () =>
    db
      .insertInto('busyRunner')
      .values({ id: runnerId })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ seenAt: now }))
      .execute()
      .catch((err: unknown) => log.warn({ err }, 'A long job could not keep its lock'));
  const timer = setInterval(() => void beat(), BEAT_MS);
  await work.finally(() => clearInterval(timer));
}

export async function freeAbandonedJobs({ db }: Services) {
  await db.deleteFrom('busyRunner').where('seenAt', '<', LATELY).execute();
  await sql`select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where locked_at < ${LATELY}
    except select id from "busyRunner"
  ))`.execute(db);
}

import { Logger, parseCronItems, run, type Task } from 'graphile-worker';
import { sql, type Expression } from 'kysely';
import type { Pool } from 'pg';
import { freeAbandonedJobs, whileBusy } from './abandoned-jobs';
import { now } from './database/columns';
import type { Database } from './database/connect';
import { keepRunning } from './keep-running';
import type { Services } from './services';

/** A job carries the id of a row and nothing else, so it does nothing once that row is gone. */
export function defineJob(
  name: string,
  perform: (services: Services, id: string) => Promise<void>,
  { schedule }: { schedule?: string } = {},
) {
  return {
    name,
    perform,
    /** A crontab pattern, in UTC, on which one of the processes also runs it unasked. */
    schedule,
    /** Pass the transaction of the job's cause, so that both happen or neither does. */
    async enqueue(db: Database, ids: string | string[], { runAt = now, priority = 0 } = {}) {
      // The queue shows a job's key and not its payload, so the key starts with the id.
      await sql`select graphile_worker.add_job(
        ${name}, to_json(id), run_at => ${runAt}, priority => ${priority},
        job_key => id || ' ' || gen_random_uuid()
      ) from unnest(${[ids].flat()}::text[]) as id`.execute(db);
    },
  };
}

export type Job = ReturnType<typeof defineJob>;

/** Takes a subquery of ids. */
export const cancelJobsAbout = (db: Database, ids: Expression<unknown>) =>
  sql`select graphile_worker.remove_job(key) from graphile_worker.jobs
    where split_part(key, ' ', 1) in (select id::text from ${ids} as about(id))`.execute(db);

/** A running job can't be removed. It only loses its key, and would stay for ever if it failed. */
async function wasCancelled(db: Database, jobId: string) {
  const keyless = sql`select from graphile_worker.jobs where id = ${jobId} and key is null`;
  return (await keyless.execute(db)).rows.length > 0;
}

export function runJobs(pgPool: Pool, services: Services, jobs: Job[]) {
  const all = [
    ...jobs,
    defineJob('freeAbandonedJobs', freeAbandonedJobs, { schedule: '* * * * *' }),
  ];
  const taskOf =
    ({ name, perform }: Job): Task =>
    (id, { job }) =>
      whileBusy(services, String(job.locked_by), perform(services, String(id))).catch(
        async (err: unknown) => {
          // One that the schedule started never had a key to lose.
          if (job.key && (await wasCancelled(services.db, job.id))) return;
          services.log.warn({ err, job: name }, 'A job failed, and will be tried again');
          throw err;
        },
      );

  const newRunner = () =>
    run({
      pgPool,
      concurrency: 4,
      noHandleSignals: true,
      // Only in batches is the record of a job's end tried again. Otherwise a connection that drops at
      // that moment ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      parsedCronItems: parseCronItems(
        all.flatMap(({ name, schedule }) => (schedule ? { task: name, match: schedule } : [])),
      ),
      logger: new Logger(() => () => undefined),
      taskList: Object.fromEntries(all.map((job) => [job.name, taskOf(job)])),
    });
  return keepRunning(newRunner, services.log);
}

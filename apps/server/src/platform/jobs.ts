import { Logger, run, type Task } from 'graphile-worker';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import { now } from './database/columns';
import type { Database } from './database/connect';
import type { Services } from './services';

/** A job carries the id of a row and nothing else, so it does nothing once that row is gone. */
export function defineJob(
  name: string,
  perform: (services: Services, id: string) => Promise<void>,
) {
  return {
    name,
    perform,
    /** Pass the transaction of the job's cause, so that both happen or neither does. */
    async enqueue(db: Database, id: string, { runAt = now, priority = 0 } = {}) {
      await sql`select graphile_worker.add_job(
        ${name}, to_json(${id}::text), run_at => ${runAt}, priority => ${priority}
      )`.execute(db);
    },
  };
}

export type Job = ReturnType<typeof defineJob>;

export function runJobs(pgPool: Pool, services: Services, jobs: Job[]) {
  const taskOf =
    ({ name, perform }: Job): Task =>
    (id) =>
      perform(services, String(id)).catch((err: unknown) => {
        services.log.warn({ err, job: name }, 'A job failed, and will be tried again');
        throw err;
      });

  return run({
    pgPool,
    concurrency: 4,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: new Logger(() => () => undefined),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(job)])),
  });
}

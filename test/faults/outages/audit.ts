import { sql } from 'kysely';
import { expect } from 'vitest';
import { download } from '../../../apps/server/test/media';

const eventually = (read) => expect.poll(read, { timeout: 120_000, interval: 250 });

const byId = (rows) => rows.toSorted((a, b) => a.id.localeCompare(b.id));

/** Ages the jobs that were left locked, to spare the test the minutes before they are taken back. */
async function unfinishedJobs(db) {
  await sql`
    with aged as (
      update graphile_worker._private_jobs set locked_at = locked_at - interval '1 hour'
      where locked_at between now() - interval '5 minutes' and now() - interval '10 seconds'
      returning 1
    )
    select graphile_worker.add_job('freeAbandonedJobs') from aged limit 1`.execute(db);
  const { rows } = await sql`
    select task_identifier, attempts, last_error from graphile_worker.jobs
    where run_at < now() + interval '1 hour'`.execute(db);
  return rows;
}

async function expectSittings(db, sittings) {
  const stored = await db
    .selectFrom('submission')
    .where('id', '=', sql`any(${sittings.map(({ id }) => id)})`)
    .select(['id', 'score'])
    .select(sql`(select count(*) from attempt where "submissionId" = submission.id)`.as('answers'))
    .execute();
  expect(byId(stored)).toEqual(byId(sittings));

  const { rows: miscounted } = await sql`
    select "userId" from progress where sittings <> (
      select count(*) from submission where "userId" = progress."userId" and not "isSurplus"
    )`.execute(db);
  expect(miscounted).toEqual([]);
}

async function expectRecording(db, { attemptId, mediaId, teacher }) {
  const attempt = db.selectFrom('attempt').where('id', '=', attemptId).select('status');
  expect(await attempt.execute()).toEqual([{ status: 'awaitingReview' }]);
  const { status, headers } = await download(teacher, mediaId);
  expect([status, headers['content-type']]).toEqual([200, 'audio/mp4']);
}

/** Every acknowledged write is there once and whole, and all that should follow from it has. */
export async function expectAllKept({ db, inbox }, acknowledged, { mayMailTwice }) {
  const { sittings, questions, recordings, addresses } = acknowledged;
  expect(Object.values(acknowledged)).not.toContainEqual([]);
  await eventually(() => unfinishedJobs(db)).toEqual([]);

  await expectSittings(db, sittings);
  const asked = await db
    .selectFrom('message')
    .where('body', 'in', questions)
    .select('body')
    .execute();
  expect(asked.map(({ body }) => body).sort()).toEqual(questions.toSorted());
  for (const recording of recordings) await expectRecording(db, recording);

  const mailed = inbox.messages.map(({ to }) => to).filter((to) => addresses.includes(to));
  expect(mayMailTwice ? [...new Set(mailed)].sort() : mailed.sort()).toEqual(addresses.toSorted());
}

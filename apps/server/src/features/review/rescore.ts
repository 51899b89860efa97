import { testScore } from '@icc/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { anyOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { attemptsWithExercises, toScoredItem } from '../work/attempts';

/**
 * Adds up again the submissions that hold these attempts. The marks are read after the lock is won,
 * in a statement of their own, so the last of two teachers sees the other's mark too.
 */
export async function rescore(trx: Database, attempts: { submissionId: string | null }[]) {
  const ids = attempts.flatMap(({ submissionId }) => submissionId ?? []);
  if (ids.length === 0) return;

  const submissions = trx.selectFrom('submission').where('id', '=', anyOf(ids)).select('id');
  await submissions.orderBy('id').forNoKeyUpdate().execute();

  const itsMarks = attemptsWithExercises(trx)
    .where('attempt.submissionId', '=', sql.ref<string>('submission.id'))
    .select(['points', 'earned', 'outOf', 'grade', 'status']);
  const rows = await submissions.select(jsonArrayFrom(itsMarks).as('marks')).execute();
  const scores = rows.map(({ id, marks }) => ({ id, ...testScore(marks.map(toScoredItem)) }));

  await sql`
    with scored as (
      update submission set score = sums.percent, "isFinal" = sums."isFinal"
      from jsonb_to_recordset(${JSON.stringify(scores)})
        as sums (id uuid, percent smallint, "isFinal" boolean)
      where submission.id = sums.id
      returning submission.*
    )
    update progress set score = scored.score, "isFinal" = scored."isFinal"
    from scored where progress."submissionId" = scored.id`.execute(trx);
}

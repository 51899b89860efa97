import { sql } from 'kysely';
import { classTeacherIds } from '../../platform/audiences';
import type { Database } from '../../platform/database/connect';
import { defineJob } from '../../platform/jobs';
import { exerciseRevisionJson } from '../courses/exercise-revisions';
import { markInTurn } from '../work/marking/mark-in-turn';
import { rescore } from './rescore';

/** Only the automatic mark's columns are written, so a teacher's grade stays above it. */
async function raiseMarks(trx: Database, exerciseRevisionId: string) {
  const imperfect = await trx
    .selectFrom('attempt')
    .innerJoin('class', 'class.id', 'attempt.classId')
    .where('exerciseRevisionId', '=', exerciseRevisionId)
    .whereRef('earned', '<', 'outOf')
    .orderBy('attempt.id')
    .forNoKeyUpdate('attempt')
    .select(['attempt.id', 'userId', 'courseId', 'submissionId', 'answer', 'earned'])
    .select(classTeacherIds.as('teacherIds'))
    .execute();
  const { exercise } = await trx
    .selectFrom('exerciseRevision')
    .where('id', '=', exerciseRevisionId)
    .select(exerciseRevisionJson.as('exercise'))
    .executeTakeFirstOrThrow();

  const raised = [];
  for (const { answer, ...attempt } of imperfect) {
    const mark = await markInTurn(exercise, answer);
    if (mark && mark.earned !== attempt.earned) raised.push({ ...attempt, ...mark });
  }
  await sql`
    update attempt set earned = raised.earned, parts = raised.parts
    from jsonb_to_recordset(${JSON.stringify(raised)}) as raised (id uuid, earned integer, parts jsonb)
    where attempt.id = raised.id`.execute(trx);
  await rescore(trx, raised);
  return raised;
}

/** Marks every answer to an exercise again, by its key as it now stands. */
export const markAgain = defineJob('markAgain', async ({ db, bus }, exerciseRevisionId) => {
  const raised = await db.transaction().execute((trx) => raiseMarks(trx, exerciseRevisionId));
  const concerned = new Set(raised.flatMap(({ userId, teacherIds }) => [userId, ...teacherIds]));
  if (raised[0]) bus.announce([...concerned], { topic: 'progress', courseId: raised[0].courseId });
});

import type { Inputs } from '@icc/api';
import { sql } from 'kysely';
import { everJoinedClasses } from '../../platform/access';
import { now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { forStudent, found } from '../../platform/routes';
import { exerciseRevisionJson } from '../courses/exercise-revisions';
import { followRedo } from '../hifz/follow-mark';
import { announceWorkInClass } from '../work/announce';
import { markedColumns } from '../work/attempts';
import { closingTime, finishTime, takesWork } from '../work/delivery';
import { attachRecordings } from '../work/recordings';
import { flagReplacedTakes } from '../work/replaced-takes';
import { findCorrectedItem } from './corrections';
import { rescore } from './rescore';

type Redo = Inputs['review']['redoAttempt'];

const closedAt = closingTime();

/** It may be sent from a later class of the course, and still goes to the teacher who asked for it. */
const lockOwnAttempt = (trx: Database, { studentId, classId, attemptId }: Redo) =>
  everJoinedClasses(trx, studentId)
    .innerJoin('class as doneIn', 'doneIn.courseId', 'course.id')
    .innerJoin('attempt', 'attempt.classId', 'doneIn.id')
    .innerJoin('exerciseRevision', 'exerciseRevision.id', 'attempt.exerciseRevisionId')
    .where('class.id', '=', classId)
    .where('attempt.id', '=', attemptId)
    .where('attempt.userId', '=', studentId)
    .where(takesWork(closedAt))
    .forNoKeyUpdate('attempt')
    .select(['attempt.classId', 'class.courseId', 'attempt.submissionId'])
    .select(['attempt.take', 'attempt.answer', 'attempt.recordingIds'])
    .select(['course.instituteId', 'exerciseRevision.portionId'])
    .select(exerciseRevisionJson.as('exercise'))
    .select(sql<boolean>`${closedAt} is not null or "doneIn".id <> class.id`.as('afterClosing'))
    .executeTakeFirst();

/** One that was since withdrawn counts too: the child may have done the work offline meanwhile. */
const handingBack = (trx: Database, { attemptId, take }: Redo) =>
  trx
    .selectFrom('feedback')
    .where('attemptId', '=', attemptId)
    .where('take', '=', take - 1)
    .where('isHandedBack', 'is', true)
    .orderBy('withdrawnAt', (by) => by.asc().nullsFirst())
    .select('withdrawnAt')
    .executeTakeFirst();

const FOR_THE_TEACHER = { status: 'awaitingReview', earned: null, outOf: null } as const;

async function redo(trx: Database, sent: Redo) {
  const { id, attemptId, take } = sent;
  const attempt = found(await lockOwnAttempt(trx, sent));
  const { withdrawnAt } = found(await handingBack(trx, sent));
  const marked = { ...(await markedColumns(attempt.exercise, sent.answer)), take };

  const isSurplus = take <= attempt.take;
  const { answer, recordingIds, take: pastTake } = isSurplus ? marked : attempt;
  const isNew = await trx
    .insertInto('pastTake')
    .values({ id, attemptId, take: pastTake, answer, recordingIds, isSurplus })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

  // The right answer may have been shown by now, so only a teacher can say what this one is worth.
  const changesMark = attempt.submissionId !== null || withdrawnAt !== null;

  if (isNew && !isSurplus) {
    await trx
      .updateTable('attempt')
      .set({
        ...marked,
        ...(changesMark && marked.status === 'autoMarked' && FOR_THE_TEACHER),
        parts: JSON.stringify(marked.parts),
        grade: null,
        afterClosing: attempt.afterClosing,
        finishedAt: finishTime(sent),
        receivedAt: now,
      })
      .where('id', '=', attemptId)
      .execute();
    await rescore(trx, [attempt]);
    if (attempt.portionId) await followRedo(trx, attempt.instituteId, attempt.portionId);
  }
  return attempt;
}

export const redoAttempt = forStudent.review.redoAttempt.handler(async ({ context, input }) => {
  const { db } = context;
  const { studentId } = input;
  const { classId, courseId, exercise } = await db.transaction().execute((trx) => redo(trx, input));

  await flagReplacedTakes(db, { studentId, exerciseRevisionId: exercise.revisionId });
  await attachRecordings(context, studentId);
  await announceWorkInClass(context, { studentId, classId, courseId });
  return { item: (await findCorrectedItem(db, input)) ?? null };
});

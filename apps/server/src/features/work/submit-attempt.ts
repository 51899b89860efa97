import type { Database } from '../../platform/database/connect';
import { forStudent, found } from '../../platform/routes';
import { recordViews } from '../progress/record-views';
import { announceWork } from './announce';
import { ATTEMPT_COLUMNS, attemptsWithExercises, markedColumns, toAttempt } from './attempts';
import { finishTime } from './delivery';
import { intakeForPractice } from './intake';
import { attachRecordings } from './recordings';
import { flagReplacedTakes } from './replaced-takes';

const storedAttempt = (db: Database, id: string, studentId: string) =>
  attemptsWithExercises(db)
    .where('attempt.id', '=', id)
    .where('attempt.userId', '=', studentId)
    .where('attempt.submissionId', 'is', null)
    .select(ATTEMPT_COLUMNS)
    .executeTakeFirst();

export const submitAttempt = forStudent.work.submitAttempt.handler(async ({ context, input }) => {
  const { db } = context;
  const { id, studentId, classId, take } = input;
  const intake = await intakeForPractice(db, input);

  if (intake) {
    const marked = await markedColumns(intake.exercise, input.answer);
    // Each step can be repeated, and the device repeats them all unless it hears of success.
    await recordViews(db, { ...intake, revisionIds: [], blockIds: [] });
    await db
      .insertInto('attempt')
      .values({
        ...marked,
        id,
        userId: studentId,
        classId,
        take,
        parts: JSON.stringify(marked.parts),
        afterClosing: intake.afterClosing,
        finishedAt: finishTime(input),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await flagReplacedTakes(db, input);
    if (marked.recordingIds) await attachRecordings(context, studentId);
    announceWork(context, intake);
  }

  const stored = found(await storedAttempt(db, id, studentId));
  return { attempt: intake && !intake.afterClosing ? toAttempt(stored) : null };
});

import { refusal, type Inputs } from '@icc/api';
import { acceptableParts, exerciseSchema, LIMITS, parse, withAccepted } from '@icc/domain';
import { everyoneInCourse } from '../../platform/audiences';
import type { Teacher } from '../../platform/caller';
import { fromNow } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { forTeacher } from '../../platform/routes';
import { exerciseRevisionJson } from '../courses/exercise-revisions';
import { attemptsWithExercises } from '../work/attempts';
import { markAgain } from './mark-again';
import { itemToReview, lockTaughtAttempt } from './review-item';

async function accept(trx: Database, teacher: Teacher, input: Inputs['review']['acceptAnswer']) {
  const { take, courseId } = await lockTaughtAttempt(trx, teacher, input.attemptId);
  if (take !== input.take) throw refusal('STALE_VERSION');

  // Locked before its key is read, so that two answers accepted at once both stay.
  const attempt = attemptsWithExercises(trx).where('attempt.id', '=', input.attemptId);
  await attempt.forNoKeyUpdate('exerciseRevision').select('attempt.id').execute();
  const { exercise, lessonId, answer, parts } = await attempt
    .select([exerciseRevisionJson.as('exercise'), 'lessonId', 'answer', 'parts'])
    .executeTakeFirstOrThrow();

  const exerciseRevisionId = exercise.revisionId;
  const part = acceptableParts(exercise, { answer, parts }).find(
    ({ partId }) => partId === input.partId,
  );
  if (answer && part) {
    const widened = withAccepted(exercise, answer, part.partId);
    if (!parse(exerciseSchema, widened).ok) {
      throw refusal('LIMIT_REACHED', { limit: LIMITS.acceptedAnswers });
    }
    await trx
      .insertInto('acceptedAnswer')
      .values({ ...part, exerciseRevisionId, key: widened.key, teacherId: teacher.id })
      .execute();
    await trx
      .updateTable('lesson')
      .set((eb) => ({ keyVersion: eb('keyVersion', '+', 1) }))
      .where('id', '=', lessonId)
      .execute();
    // Once more later, for answers that are being marked by the old key at this moment.
    await markAgain.enqueue(trx, exerciseRevisionId, { runAt: fromNow('1 minutes') });
  }
  return { exerciseRevisionId, courseId };
}

export const acceptAnswer = forTeacher.review.acceptAnswer.handler(async ({ context, input }) => {
  const { db, bus, teacher } = context;
  const { exerciseRevisionId, courseId } = await db
    .transaction()
    .execute((trx) => accept(trx, teacher, input));

  await markAgain.perform(context, exerciseRevisionId);
  const everyone = await everyoneInCourse(db, teacher.instituteId, courseId);
  bus.announce(everyone, { topic: 'course', courseId });
  return itemToReview(db, teacher, input.attemptId);
});

import type { ReviewItem } from '@icc/api';
import { taughtClasses } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import { anyOf, exists, isoTime } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { prepare, type Operand } from '../../platform/database/prepare';
import { forTeacher, found } from '../../platform/routes';
import { exerciseRevisionJson } from '../courses/exercise-revisions';
import { ATTEMPT_COLUMNS, toAttempt, toMarkedItem } from '../work/attempts';
import { attemptSource } from '../work/source';
import { presentClassId } from './columns';

const taughtAttempt = (db: Database, teacherId: Operand, attemptId: Operand) =>
  taughtClasses(db, teacherId)
    .innerJoin('attempt', 'attempt.classId', 'class.id')
    .innerJoin('exerciseRevision', 'exerciseRevision.id', 'attempt.exerciseRevisionId')
    .where('attempt.id', '=', attemptId);

/** Whoever changes a mark holds this lock first, and the lock of its submission second. */
export const lockTaughtAttempt = async (trx: Database, teacher: Teacher, attemptId: string) =>
  found(
    await taughtAttempt(trx, teacher.id, attemptId)
      .forNoKeyUpdate('attempt')
      .select(['attempt.receivedAt', presentClassId.as('presentClassId')])
      .select(['attempt.id', 'attempt.userId as studentId', 'attempt.classId', 'class.courseId'])
      .select(['attempt.submissionId', 'attempt.take', 'attempt.earned', 'points'])
      .select(['class.hasHifz', 'exerciseRevision.portionId', attemptSource.as('source')])
      .executeTakeFirst(),
  );

export type LockedAttempt = Awaited<ReturnType<typeof lockTaughtAttempt>>;

const itemRows = prepare<{ teacherId: string; attemptIds: string[] }>()((db, arg) =>
  taughtAttempt(db, arg('teacherId'), anyOf(arg('attemptIds')))
    .innerJoin('user', 'user.id', 'attempt.userId')
    .select(ATTEMPT_COLUMNS)
    .select(['user.displayName as studentName', 'class.name as className', 'attempt.afterClosing'])
    .select((eb) => [
      'course.language as courseLanguage',
      exerciseRevisionJson.as('exercise'),
      attemptSource.as('source'),
      isoTime(eb.ref('attempt.receivedAt')).as('receivedAt'),
      exists(
        eb
          .selectFrom('submission')
          .whereRef('submission.id', '=', 'attempt.submissionId')
          .where('isSurplus', 'is', true),
      ).as('isSurplus'),
    ]),
);

export async function itemsToReview(db: Database, teacher: Teacher, attemptIds: string[]) {
  const rows = await itemRows(db, { teacherId: teacher.id, attemptIds });
  return rows.map((row): ReviewItem => {
    const autoScore = toAttempt({ ...row, status: 'autoMarked', grade: null }).score;
    return { ...row, ...toMarkedItem(row), autoScore };
  });
}

export async function itemToReview(db: Database, teacher: Teacher, attemptId: string) {
  const [item] = await itemsToReview(db, teacher, [attemptId]);
  return { item: found(item) };
}

export const reviewItem = forTeacher.review.reviewItem.handler(({ context, input }) =>
  itemToReview(context.db, context.teacher, input.attemptId),
);

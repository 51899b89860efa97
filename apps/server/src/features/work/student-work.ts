import type { Inputs } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { sql } from 'kysely';
import { taughtStudents } from '../../platform/access';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import { forTeacher, found } from '../../platform/routes';
import { courseJson } from '../courses/columns';
import { exerciseRevisionJson } from '../courses/exercise-revisions';
import { isKnownHere } from '../progress/parting';
import { announceWorkInClass } from './announce';
import { ATTEMPT_COLUMNS, latestPractice, toMarkedItem } from './attempts';
import { receivedColumns, triesLeft, withItems } from './submissions';

type Cell = Inputs['work']['studentWork'];

const taughtCell = (db: Database, teacher: Teacher, { classId, studentId, lessonId }: Cell) =>
  taughtStudents(db, teacher.id)
    .innerJoin('lesson', 'lesson.courseId', 'course.id')
    .innerJoin('lessonRevision', 'lessonRevision.id', 'lesson.revisionId')
    .where('class.id', '=', classId)
    .where('user.id', '=', studentId)
    .where('lesson.id', '=', lessonId);

/** A sitting from an earlier class shows its score, while its answers stay with that class. */
async function sittingsIn(db: Database, cell: Cell) {
  const sittings = await db
    .selectFrom('submission')
    .innerJoin('lessonRevision', 'lessonRevision.id', 'submission.lessonRevisionId')
    .innerJoin('membership', 'membership.userId', 'submission.userId')
    .innerJoin('class', 'class.id', 'membership.classId')
    .where('submission.userId', '=', cell.studentId)
    .where('class.id', '=', cell.classId)
    .where('lessonId', '=', cell.lessonId)
    .where(isKnownHere)
    .orderBy('submission.receivedAt', 'desc')
    .limit(LIMITS.tries * 2)
    .select([...receivedColumns, 'submission.classId'])
    .execute();
  return withItems(db, sittings, ({ classId }) => classId === cell.classId);
}

async function practiceIn(db: Database, { classId, studentId, lessonId }: Cell) {
  const attempts = await latestPractice(db, studentId, lessonId)
    .where('attempt.classId', '=', classId)
    .select([...ATTEMPT_COLUMNS, 'afterClosing', 'finishedAt', exerciseRevisionJson.as('exercise')])
    .execute();
  return attempts
    .sort((a, b) => a.finishedAt.getTime() - b.finishedAt.getTime())
    .map((row) => ({ ...toMarkedItem(row), afterClosing: row.afterClosing }));
}

export const studentWork = forTeacher.work.studentWork.handler(
  async ({ context: { db, teacher }, input }) => {
    const summary = found(
      await taughtCell(db, teacher, input)
        .leftJoin('progress', (join) =>
          join
            .onRef('progress.lessonId', '=', 'lesson.id')
            .onRef('progress.userId', '=', 'user.id'),
        )
        .select(['displayName as studentName', 'lessonRevision.title'])
        .select([courseJson.as('course'), triesLeft.as('triesLeft')])
        .executeTakeFirst(),
    );
    return {
      ...summary,
      sittings: await sittingsIn(db, input),
      practice: await practiceIn(db, input),
    };
  },
);

export const reopenTest = forTeacher.work.reopenTest.handler(async ({ context, input }) => {
  const { db, teacher } = context;
  const { studentId, lessonId, classId } = input;
  const { tries, courseId } = found(
    await taughtCell(db, teacher, input)
      .where('membership.status', '=', 'active')
      .select(['tries', 'lesson.courseId'])
      .executeTakeFirst(),
  );

  await db
    .updateTable('progress')
    .set({ extraTries: sql`greatest("extraTries", sittings - ${tries} + 1)` })
    .where('userId', '=', studentId)
    .where('lessonId', '=', lessonId)
    .execute();
  await announceWorkInClass(context, { studentId, classId, courseId });
  return {};
});

import type { CorrectedItem, CorrectionRow, Inputs } from '@icc/api';
import { outcomeOf } from '@icc/domain';
import { sql, type InferResult, type RawBuilder } from 'kysely';
import { joinedClasses } from '../../platform/access';
import { isoTime, now } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import type { Operand } from '../../platform/database/prepare';
import { forStudent, found } from '../../platform/routes';
import { exerciseRevisionJson } from '../courses/exercise-revisions';
import {
  ATTEMPT_COLUMNS,
  attemptsWithExercises,
  toMarkedItem,
  toScoredItem,
} from '../work/attempts';
import { asStudentMaySee } from '../work/corrected-test';
import { attemptSource } from '../work/source';
import { triesLeft } from '../work/submissions';
import { presentClassId, teacherName } from './columns';
import { PAGE_SIZE, placeOf, rowAt, toPage } from './paging';

const routes = forStudent.review;

const MOST_ON_HOME = 3;

/** The feedback on each answer as it now stands. What was handed back goes once it is redone. */
const feedbackFor = (db: Database, studentId: Operand, classId: RawBuilder<string>) =>
  attemptsWithExercises(db)
    .innerJoin('feedback', 'feedback.attemptId', 'attempt.id')
    .whereRef('feedback.take', '=', 'attempt.take')
    .where('feedback.studentId', '=', studentId)
    .where('feedback.withdrawnAt', 'is', null)
    .where(sql<boolean>`not (feedback."isHandedBack" and attempt."isReplaced")`)
    .orderBy('feedback.createdAt', 'desc')
    .orderBy('feedback.id', 'desc')
    .select(['feedback.id as feedbackId', 'feedback.attemptId', classId.as('classId')])
    .select(['points', 'earned', 'outOf', 'attempt.grade', 'attempt.status'])
    .select((eb) => [
      attemptSource.as('source'),
      teacherName.as('teacherName'),
      sql<boolean>`voice is not null or pins @? '$[*].voice.mediaId'`.as('hasVoice'),
      sql<boolean>`"seenAt" is not null`.as('isSeen'),
      isoTime(eb.ref('feedback.createdAt')).as('createdAt'),
      placeOf(eb.ref('feedback.createdAt'), eb.ref('feedback.id')).as('place'),
    ]);

export const toCorrectionRow = (
  row: InferResult<ReturnType<typeof feedbackFor>>[number],
): CorrectionRow => ({
  ...row,
  outcome: outcomeOf(toScoredItem(row)),
});

/** For a `membership` and its `class`: what is unseen, or can be done again. Null where nothing is. */
export function correctionsOnHome(db: Database) {
  const classId = sql.ref<string>('membership.classId');
  const rows = feedbackFor(db, sql.ref<string>('membership.userId'), classId)
    .where(sql<boolean>`(feedback."seenAt" is null or feedback."isHandedBack")`)
    .where(sql<boolean>`(feedback."seenAt" is null or class."archivedAt" is null)`)
    .where(presentClassId, '=', classId)
    .limit(sql.lit(MOST_ON_HOME));
  return sql<InferResult<typeof rows> | null>`(select json_agg(fresh) from ${rows} as fresh)`;
}

export const corrections = routes.corrections.handler(async ({ context: { db }, input }) => {
  const newest = feedbackFor(db, input.studentId, presentClassId.$notNull())
    .where(presentClassId, 'in', joinedClasses(db, input.studentId).select('class.id'))
    .limit(PAGE_SIZE + 1);
  const page = input.after
    ? newest.where(sql<boolean>`(feedback."createdAt", feedback.id) < ${rowAt(input.after)}`)
    : newest;
  const { rows, next } = toPage(await page.execute());
  return { corrections: rows.map(toCorrectionRow), next };
});

/** As in a corrected test, work from an earlier class of the same course follows its student. */
export async function findCorrectedItem(
  db: Database,
  { studentId, classId, attemptId }: Inputs['review']['correctedItem'],
): Promise<CorrectedItem | undefined> {
  const row = await joinedClasses(db, studentId)
    .innerJoin('class as doneIn', 'doneIn.courseId', 'course.id')
    .innerJoin('attempt', 'attempt.classId', 'doneIn.id')
    .innerJoin('exerciseRevision', 'exerciseRevision.id', 'attempt.exerciseRevisionId')
    .leftJoin('lesson', 'lesson.id', 'exerciseRevision.lessonId')
    .leftJoin('lessonRevision', 'lessonRevision.id', 'lesson.revisionId')
    .leftJoin('progress', (join) =>
      join.onRef('progress.lessonId', '=', 'lesson.id').on('progress.userId', '=', studentId),
    )
    .where('class.id', '=', classId)
    .where('attempt.id', '=', attemptId)
    .where('attempt.userId', '=', studentId)
    .select(ATTEMPT_COLUMNS)
    .select([exerciseRevisionJson.as('exercise'), attemptSource.as('source')])
    .select(triesLeft.as('triesLeft'))
    .executeTakeFirst();
  return row && { ...asStudentMaySee(toMarkedItem(row), row.triesLeft), source: row.source };
}

export const correctedItem = routes.correctedItem.handler(async ({ context, input }) => ({
  item: found(await findCorrectedItem(context.db, input)),
}));

export const seeFeedback = routes.seeFeedback.handler(async ({ context: { db }, input }) => {
  await db
    .updateTable('feedback')
    .set({ seenAt: now })
    .where('id', '=', input.feedbackId)
    .where('studentId', '=', input.studentId)
    .where('seenAt', 'is', null)
    .execute();
  return {};
});

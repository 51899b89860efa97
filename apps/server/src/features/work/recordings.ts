import { sql } from 'kysely';
import type { Database } from '../../platform/database/connect';
import type { Operand } from '../../platform/database/prepare';
import type { Services } from '../../platform/services';
import { announceWorkInClass } from './announce';

/** Whether the attempt names this recording, in its latest take or an earlier one. */
export const namesRecording = (recordingId: Operand) => sql<boolean>`attempt.id = any(array(
  select latest.id from attempt as latest where latest."recordingIds" @> array[${recordingId}::uuid]
  union all
  select past."attemptId" from "pastTake" as past where past."recordingIds" @> array[${recordingId}::uuid]
))`;

/** The student's attempt that has named this recording. */
export const awaitedRecording = (db: Database, studentId: string, recordingId: string) =>
  db
    .selectFrom('attempt')
    .where(namesRecording(recordingId))
    .where('userId', '=', studentId)
    .select('userId as studentId')
    .executeTakeFirst();

/** Only the student's own files count, so naming someone else's gains nothing. */
export const hasItsRecordings = sql<boolean>`coalesce(cardinality(attempt."recordingIds"), 0) = (
  select count(*) from media
  where media.id = any(attempt."recordingIds") and media."studentId" = attempt."userId"
)`;

/** Passes to the teacher each of a student's drafts whose recordings have all arrived. */
export async function attachRecordings(services: Services, studentId: string): Promise<void> {
  const { db } = services;
  const attached = await db
    .updateTable('attempt')
    .from('class')
    .set({ status: 'awaitingReview' })

    .whereRef('class.id', '=', 'attempt.classId')
    .where(hasItsRecordings)
    .where('attempt.userId', '=', studentId)
    .where('attempt.status', '=', 'draft')
    .returning(['attempt.classId', 'class.courseId'])
    .execute();

  for (const work of attached) await announceWorkInClass(services, { ...work, studentId });
}

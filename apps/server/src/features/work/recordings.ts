import { sql } from 'kysely';
import { teachersOfClass } from '../../platform/audiences';
import type { Database } from '../../platform/database/connect';
import type { Operand } from '../../platform/database/prepare';
import type { Services } from '../../platform/services';
import { announceWork } from './intake';

/** Whether the attempt names this recording, in its latest take or an earlier one. */
export const namesRecording = (recordingId: Operand) => sql<boolean>`attempt.id = any(array(
  select latest.id from attempt as latest where latest."recordingId" = ${recordingId}
  union all
  select past."attemptId" from "pastTake" as past where past."recordingId" = ${recordingId}
))`;

/** The attempt, by one of these students, that has named this recording. */
export const awaitedRecording = (db: Database, studentIds: string[], recordingId: string) =>
  db
    .selectFrom('attempt')
    .where(namesRecording(recordingId))
    .where('userId', 'in', studentIds)
    .select(['userId as studentId', 'classId'])
    .executeTakeFirst();

/**
 * Passes to the teacher each of a student's drafts whose recording has arrived. Only the student's
 * own files count, so naming someone else's gains nothing.
 */
export async function attachRecordings(services: Services, studentId: string): Promise<void> {
  const { db } = services;
  const attached = await db
    .updateTable('attempt')
    .from(['media', 'class'])
    .set({ status: 'awaitingReview' })
    .whereRef('media.id', '=', 'attempt.recordingId')
    .whereRef('class.id', '=', 'attempt.classId')
    .where('media.studentId', '=', studentId)
    .where('attempt.userId', '=', studentId)
    .where('attempt.status', '=', 'draft')
    .returning(['attempt.classId', 'class.courseId'])
    .execute();

  for (const { classId, courseId } of attached) {
    announceWork(services, { studentId, courseId, teacherIds: await teachersOfClass(db, classId) });
  }
}

import { asSent, citationOf, ratingOf, recitedPassages } from '@icc/domain';
import { sql } from 'kysely';
import type { Teacher } from '../../platform/caller';
import type { Database } from '../../platform/database/connect';
import { exerciseRevisionJson } from '../courses/exercise-revisions';
import { attemptsWithExercises } from '../work/attempts';
import { addHearing, removeHearing } from './hearing';
import { lockRecords, saveRecord, withPortion } from './record';

/** The marks of an attempt's latest take that the record has yet to gain or lose, the lost first. */
const changedMarks = (trx: Database, attemptId: string) =>
  attemptsWithExercises(trx)
    .innerJoin('feedback', 'feedback.attemptId', 'attempt.id')
    .leftJoin('hearing', (join) =>
      join.onRef('hearing.id', '=', 'feedback.id').onRef('hearing.attemptId', '=', 'attempt.id'),
    )
    .leftJoin('sentPortion', 'sentPortion.id', 'exerciseRevision.portionId')
    .where('attempt.id', '=', attemptId)
    .where('exerciseRevision.kind', '=', 'recitation')
    .whereRef('feedback.take', '=', 'attempt.take')
    .where(sql<boolean>`(feedback."withdrawnAt" is null) = (hearing.id is null)`)
    .orderBy('feedback.withdrawnAt')
    .select(['feedback.id', 'feedback.teacherId', 'feedback.grade', 'pins', 'withdrawnAt'])
    .select(['attempt.classId', 'attempt.finishedAt as recitedAt'])
    .select(['sentPortion.date', 'sentPortion.kind', exerciseRevisionJson.as('exercise')])
    .execute();

/** Brings a student's record into line with a mark that has just been given, changed or undone. */
export async function followMark(
  trx: Database,
  teacher: Teacher,
  { id: attemptId, studentId }: { id: string; studentId: string },
) {
  const marks = await changedMarks(trx, attemptId);
  if (marks.length === 0) return;
  let [record] = await lockRecords(trx, teacher.instituteId, [studentId]);
  if (!record) return;

  for (const mark of marks) {
    const ranges = recitedPassages(mark.exercise).map(citationOf);
    const rating = mark.kind && ratingOf(mark.grade);
    if (mark.withdrawnAt) record = await removeHearing(trx, record, mark.id);
    else if (ranges.length > 0) {
      record = await addHearing(trx, record, { ...mark, attemptId, ranges, rating });
    }
  }
  await saveRecord(trx, record);
}

/** A portion that was handed back, and has been recorded again, waits for the teacher once more. */
export async function followRedo(trx: Database, instituteId: string, portionId: string) {
  const portion = await trx
    .selectFrom('sentPortion')
    .where('id', '=', portionId)
    .select(['userId', 'date', 'kind'])
    .executeTakeFirstOrThrow();
  const [record] = await lockRecords(trx, instituteId, [portion.userId]);
  if (record) await saveRecord(trx, withPortion(record, portion, asSent));
}

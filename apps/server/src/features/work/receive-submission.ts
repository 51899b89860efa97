import { refusal, type Inputs, type Submission } from '@icc/api';
import { testScore, type TestScore } from '@icc/domain';
import { sql, type Expression } from 'kysely';
import { isDuplicate, type Database } from '../../platform/database/connect';
import { found } from '../../platform/routes';
import type { Services } from '../../platform/services';
import type { ExerciseRevision } from '../courses/exercise-revisions';
import { announceWork } from './announce';
import { markedColumns, toScoredItem } from './attempts';
import { finishTime, type Delivery } from './delivery';
import { attachRecordings } from './recordings';
import { submissionColumns } from './submissions';

type Sent = Omit<Inputs['work']['submitTest'], 'lessonRevisionId'>;

export interface MarkedSubmission extends TestScore {
  id: string;
  finishedAt: Date;
  /** JSON rows from `markedColumns`. */
  attempts: string;
}

/** A test or a homework, as it stood when the student saw it. */
interface Paper extends Delivery {
  questions: ExerciseRevision[];
  store: (marked: MarkedSubmission) => Promise<Submission[]>;
}

/** Marks every question, answered or not. */
async function markAll(questions: ExerciseRevision[], answers: Sent['answers']) {
  const given = new Map(answers.map((item) => [item.exerciseRevisionId, item.answer]));
  if (questions.filter(({ revisionId }) => given.has(revisionId)).length < answers.length) {
    throw refusal('INVALID_INPUT', { path: 'answers', rule: 'oneForEachQuestion' });
  }
  const attempts = [];
  for (const exercise of questions) {
    const columns = await markedColumns(exercise, given.get(exercise.revisionId) ?? null);
    attempts.push({ points: exercise.points, ...columns });
  }
  return attempts;
}

/**
 * One statement, so a submission is stored whole or not at all. `steps` are its common table
 * expressions, of which `stored` returns the new submission.
 */
export function withAttempts(
  db: Database,
  attempts: Expression<string>,
  steps: Expression<unknown>,
) {
  const statement = sql<Submission>`
    with ${steps}, attempts as (
      insert into attempt (
        "submissionId", "userId", "classId", "afterClosing", "finishedAt",
        "exerciseRevisionId", answer, "recordingIds", status, earned, "outOf", parts
      )
      select
        stored.id, stored."userId", stored."classId", stored."afterClosing", stored."finishedAt",
        "exerciseRevisionId", answer, "recordingIds", status, earned, "outOf", parts
      from stored, jsonb_populate_recordset(null::attempt, ${attempts})
    )
    select ${sql.join(submissionColumns)} from stored as submission`;
  return { compile: () => statement.compile(db) };
}

/** Gives nothing for a submission that was stored before. */
async function markAndStore(services: Services, sent: Sent, paper: Paper) {
  const attempts = await markAll(paper.questions, sent.answers);
  const marked = {
    id: sent.id,
    finishedAt: finishTime(sent),
    attempts: JSON.stringify(attempts),
    ...testScore(attempts.map(toScoredItem)),
  };
  const [submission] = await paper.store(marked).catch((error: unknown) => {
    if (isDuplicate(error)) return [];
    throw error;
  });

  if (attempts.some(({ recordingIds }) => recordingIds))
    await attachRecordings(services, sent.studentId);
  announceWork(services, paper);
  return submission;
}

const firstResult = (db: Database, { id, studentId }: Sent) =>
  db
    .selectFrom('submission')
    .where('id', '=', id)
    .where('userId', '=', studentId)
    .select(submissionColumns)
    .executeTakeFirst();

/** With no paper that still takes work, only a repeat is answered. */
export async function receiveSubmission(services: Services, sent: Sent, paper?: Paper) {
  const received = paper && (await markAndStore(services, sent, paper));
  const submission = found(received ?? (await firstResult(services.db, sent)));
  return { submission: paper && !paper.afterClosing ? submission : null };
}

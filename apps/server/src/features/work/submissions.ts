import type { Submission } from '@icc/api';
import { expressionBuilder, sql } from 'kysely';
import { anyOf, isoTime } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import type { AttemptStatus, DB } from '../../platform/database/tables';
import { exerciseRevisionJson } from '../courses/exercise-revisions';
import { ATTEMPT_COLUMNS, attemptsWithExercises, toMarkedItem } from './attempts';

const eb = expressionBuilder<DB, 'submission'>();

export const hasItemIn = (submissionId: string, statuses: AttemptStatus[]) => sql<boolean>`exists (
  select from attempt as item
  where item."submissionId" = ${sql.ref(submissionId)}
    and item.status in (${sql.join(statuses.map((status) => sql.lit(status)))})
)`;

const score = sql<Submission['score']>`
  case when not submission."isFinal" and ${hasItemIn('submission.id', ['handedBack'])}
    then json_build_object('percent', submission.score, 'isFinal', false, 'isHandedBack', true)
    else json_build_object('percent', submission.score, 'isFinal', submission."isFinal")
  end`;

export const submissionColumns = [
  eb.ref('submission.id').as('id'),
  eb.ref('submission.isSurplus').as('isSurplus'),
  isoTime(eb.ref('submission.finishedAt')).as('finishedAt'),
  score.as('score'),
] as const;

/** What a teacher sees besides. */
export const receivedColumns = [
  ...submissionColumns,
  eb.ref('submission.afterClosing').as('afterClosing'),
  isoTime(eb.ref('submission.receivedAt')).as('receivedAt'),
] as const;

/** Needs the lesson's current `lessonRevision`, and the student's `progress` if they have any. */
export const triesLeft = sql<number>`
  greatest("lessonRevision".tries + coalesce(progress."extraTries" - progress.sittings, 0), 0)`;

/** Where an attempt's question came in its `submission`. */
const askedPosition = sql<number>`coalesce(
  (
    select position from "lessonExercise" as asked
    where asked."lessonRevisionId" = submission."lessonRevisionId"
      and asked."exerciseRevisionId" = attempt."exerciseRevisionId"
  ),
  (
    select array_position("exerciseRevisionIds", attempt."exerciseRevisionId")
    from "homeworkRevision" as asked
    where asked.id = submission."homeworkRevisionId"
  )
)`;

/** Their answers in the order in which they were asked, with the keys. */
export const itemsOfSubmissions = (db: Database, submissionIds: string[]) =>
  attemptsWithExercises(db)
    .innerJoin('submission', 'submission.id', 'attempt.submissionId')
    .where('submission.id', '=', anyOf(submissionIds))
    .orderBy(askedPosition)
    .select([...ATTEMPT_COLUMNS, 'attempt.submissionId', exerciseRevisionJson.as('exercise')])
    .execute();

/** Adds their marked answers to those submissions whose answers may be shown. */
export async function withItems<Row extends { id: string }>(
  db: Database,
  submissions: Row[],
  showsAnswers: (submission: Row) => boolean,
) {
  const shownIds = submissions.filter(showsAnswers).map(({ id }) => id);
  const items = await itemsOfSubmissions(db, shownIds);
  return submissions.map((submission) => ({
    ...submission,
    items: items.filter(({ submissionId }) => submissionId === submission.id).map(toMarkedItem),
  }));
}

import type { Submission } from '@icc/api';
import { sql } from 'kysely';
import { prepare } from '../../platform/database/prepare';
import { completionTime, storedStudy } from '../progress/completion';
import type { Intake } from './intake';
import { withAttempts, type MarkedSubmission } from './receive-submission';

interface Sitting extends Intake, MarkedSubmission {
  lessonRevisionId: string;
}

/** It locks the progress row to take a try, so of two sittings that race for the last, one counts. */
export const storeSitting = prepare<Sitting>()<Submission>((db, arg) => {
  const completedWith = (viewed: typeof storedStudy.viewed) =>
    completionTime(arg('revisionIds'), { viewed, testSubmitted: sql`true` });

  const takeTry = sql`(
    insert into progress ("userId", "lessonId", sittings, "submissionId", score, "isFinal", "completedAt")
    values (
      ${arg('studentId')}, ${arg('lessonId')}, 1, ${arg('id')}, ${arg('percent')}, ${arg('isFinal')},
      ${completedWith(sql`'{}'`)}
    )
    on conflict ("userId", "lessonId") do update set
      sittings = progress.sittings + 1,
      "submissionId" = excluded."submissionId",
      score = excluded.score,
      "isFinal" = excluded."isFinal",
      "completedAt" = coalesce(progress."completedAt", ${completedWith(storedStudy.viewed)})
    where progress.sittings - progress."extraTries" < (
      select tries from lesson
      join "lessonRevision" on "lessonRevision".id = lesson."revisionId"
      where lesson.id = progress."lessonId"
    )
    returning 1
  )`;

  const insertSubmission = sql`(
    insert into submission
      (id, "userId", "classId", "lessonRevisionId", score, "isFinal", "isSurplus", "afterClosing", "finishedAt")
    values (
      ${arg('id')}, ${arg('studentId')}, ${arg('classId')}, ${arg('lessonRevisionId')}, ${arg('percent')},
      ${arg('isFinal')}, not exists (select from "takenTry"), ${arg('afterClosing')}, ${arg('finishedAt')}
    )
    returning *
  )`;

  const steps = sql`"takenTry" as ${takeTry}, stored as ${insertSubmission}`;
  return withAttempts(db, arg('attempts'), steps);
});

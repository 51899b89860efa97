import type { Exercise, Problem } from '@icc/domain';
import { sql } from 'kysely';
import { anyOf } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';

// Homework shows its answers, so no exercise may be in both a homework and a test. A picked
// exercise keeps its id, by which it is known on either side.

/** Those of a homework's exercises that a test holds, whether published or drafted. */
export async function alreadyInTests(tx: Database, courseId: string, exercises: Exercise[]) {
  const { rows } = await sql<{ id: string }>`
    select tested.id
    from lesson, lateral (
      select "exerciseId"::text as id
      from "lessonExercise"
      join "exerciseRevision" on "exerciseRevision".id = "exerciseRevisionId"
      where "lessonRevisionId" = lesson."revisionId" and "isTest"
      union
      select jsonb_path_query(draft, '$.exercises[*] ? (@.isTest == true).id') #>> '{}'
      from "lessonDraft"
      where "lessonId" = lesson.id
    ) as tested
    where lesson."courseId" = ${courseId} and tested.id = any(${exercises.map(({ id }) => id)})
  `.execute(tx);
  return rows.map(({ id }): Problem => ({ code: 'inTest', targetId: id }));
}

/** Those of a lesson's test that any homework has held, since corrected work goes on showing them. */
export async function alreadyInHomework(tx: Database, courseId: string, exercises: Exercise[]) {
  const rows = await tx
    .selectFrom('homework')
    .innerJoin('exerciseRevision', 'exerciseRevision.homeworkId', 'homework.id')
    .where('homework.courseId', '=', courseId)
    .where('exerciseId', '=', anyOf(exercises.flatMap(({ id, isTest }) => (isTest ? id : []))))
    .select('exerciseId')
    .distinct()
    .execute();
  return rows.map(({ exerciseId }): Problem => ({ code: 'inHomework', targetId: exerciseId }));
}

import { createHash } from 'node:crypto';
import { disguiseExercise, type Exercise } from '@icc/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connect';
import { mapInTurn } from '../../platform/in-turn';
import { secureRandom } from '../../platform/secrets';

/** A published exercise with its key, which only the server and teachers may hold. */
export type ExerciseRevision = Exercise & { revisionId: string };

export const exerciseRevisionJson = sql<ExerciseRevision>`json_build_object(
  'id', "exerciseRevision"."exerciseId",
  'revisionId', "exerciseRevision".id,
  'kind', "exerciseRevision".kind,
  'prompt', "exerciseRevision".prompt,
  'points', "exerciseRevision".points,
  'isTest', "exerciseRevision"."isTest",
  'isQuran', "exerciseRevision"."isQuran",
  'question', "exerciseRevision".question,
  'key', coalesce(
    (
      select accepted.key from "acceptedAnswer" as accepted
      where accepted."exerciseRevisionId" = "exerciseRevision".id
      order by accepted.position desc limit 1
    ),
    "exerciseRevision".key
  )
)`;

type Owner = { lessonId: string } | { homeworkId: string };

/** Stores each exercise unless it is stored already, and returns the revisions' ids in order. */
export async function reviseExercises(db: Database, owner: Owner, exercises: Exercise[]) {
  const rows = await mapInTurn(exercises, (exercise) => {
    const { id: exerciseId, ...published } = disguiseExercise(exercise, secureRandom);
    const sourceHash = createHash('sha256').update(JSON.stringify(exercise)).digest('base64url');
    return { ...published, ...owner, exerciseId, sourceHash };
  });
  await db
    .insertInto('exerciseRevision')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const hashes = rows.map(({ sourceHash }) => sourceHash);
  return db
    .selectFrom('exerciseRevision')
    .where((eb) => eb.and(owner))
    .where('sourceHash', 'in', hashes)
    .orderBy(sql`array_position(${hashes}::text[], "sourceHash")`)
    .select('id')
    .execute();
}

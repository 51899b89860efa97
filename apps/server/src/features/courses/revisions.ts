import { oncePer, type Block, type PublishedExercise } from '@icc/domain';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../platform/database/connect';
import { exerciseRevisionJson, type ExerciseRevision } from './exercise-revisions';

interface RevisionContent {
  blocks: Block[];
  exercises: ExerciseRevision[];
}

/** A reply's schema cuts a frozen list once, and not at every request. */
function frozen<Item>(items: Item[]) {
  Object.freeze(items);
  return items;
}

const fetchContent = async (db: Database, id: string): Promise<RevisionContent> => {
  const exercises = db
    .selectFrom('lessonExercise')
    .innerJoin('exerciseRevision', 'exerciseRevision.id', 'exerciseRevisionId')
    .where('lessonRevisionId', '=', id)
    .orderBy('position')
    .select(exerciseRevisionJson.as('exercise'));

  const content = await db
    .selectFrom('lessonRevision')
    .where('id', '=', id)
    .select(['blocks', sql<ExerciseRevision[]>`to_json(array${exercises})`.as('exercises')])
    .executeTakeFirstOrThrow();
  return { blocks: frozen(content.blocks), exercises: content.exercises };
};

// Only accepted answers change what a revision holds, and a copy's name counts them.
const cache = new LRUCache<string, RevisionContent, { db: Database; id: string }>({
  maxSize: 16_000_000,
  sizeCalculation: (content) => JSON.stringify(content).length,
  ignoreFetchAbort: true,
  fetchMethod: (_name, _stale, { context: { db, id } }) => fetchContent(db, id),
});

/** Check access first: this takes any id. Whoever uses the keys passes the lesson's `keyVersion`. */
export const revisionContent = (db: Database, id: string, keyVersion = 0) =>
  cache.forceFetch(`${id}:${keyVersion}`, { context: { db, id } });

const withoutTestKey = (exercise: ExerciseRevision): PublishedExercise =>
  exercise.isTest ? { ...exercise, key: null } : exercise;

export const withoutTestKeys = oncePer((exercises: ExerciseRevision[]) =>
  frozen(exercises.map(withoutTestKey)),
);

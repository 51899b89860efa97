import type { Block, PublishedExercise } from '@icc/domain';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../platform/database/connect';
import { exerciseRevisionJson, type ExerciseRevision } from './exercise-revisions';

interface RevisionContent {
  blocks: Block[];
  exercises: ExerciseRevision[];
}

const fetchContent = (db: Database, id: string): Promise<RevisionContent> => {
  const exercises = db
    .selectFrom('lessonExercise')
    .innerJoin('exerciseRevision', 'exerciseRevision.id', 'exerciseRevisionId')
    .where('lessonRevisionId', '=', id)
    .orderBy('position')
    .select(exerciseRevisionJson.as('exercise'));

  return db
    .selectFrom('lessonRevision')
    .where('id', '=', id)
    .select(['blocks', sql<ExerciseRevision[]>`to_json(array${exercises})`.as('exercises')])
    .executeTakeFirstOrThrow();
};

// A revision never changes, so a copy in this process can't go stale.
const cache = new LRUCache<string, RevisionContent, Database>({
  maxSize: 16_000_000,
  sizeCalculation: (content) => JSON.stringify(content).length,
  ignoreFetchAbort: true,
  fetchMethod: (id, _stale, { context: db }) => fetchContent(db, id),
});

/** Check access first: this takes any id. */
export const revisionContent = (db: Database, id: string) => cache.forceFetch(id, { context: db });

export const withoutTestKey = (exercise: ExerciseRevision): PublishedExercise =>
  exercise.isTest ? { ...exercise, key: null } : exercise;

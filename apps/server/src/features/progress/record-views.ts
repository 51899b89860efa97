import { sql } from 'kysely';
import { prepare } from '../../platform/database/prepare';
import { completionTime, storedStudy } from './completion';

interface Viewing {
  studentId: string;
  lessonId: string;
  blockIds: string[];
  /** The revisions that these views may complete. */
  revisionIds: string[];
}

/** Starts the lesson if need be, and merges by union, so that no device's views are ever lost. */
export const recordViews = prepare<Viewing>()((db, arg) => {
  const viewed = sql<string[]>`${arg('blockIds')}::uuid[]`;
  const merged = sql<string[]>`array(select distinct unnest(${storedStudy.viewed} || ${viewed}))`;
  return db
    .insertInto('progress')
    .values({
      userId: arg('studentId'),
      lessonId: arg('lessonId'),
      viewedBlockIds: viewed,
      completedAt: completionTime(arg('revisionIds'), { viewed, testSubmitted: sql`false` }),
    })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'lessonId']).doUpdateSet((eb) => ({
        viewedBlockIds: merged,
        completedAt: eb.fn.coalesce(
          'progress.completedAt',
          completionTime(arg('revisionIds'), { ...storedStudy, viewed: merged }),
        ),
      })),
    );
});

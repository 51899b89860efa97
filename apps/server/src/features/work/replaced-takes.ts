import { sql } from 'kysely';
import { prepare } from '../../platform/database/prepare';

/** Only the latest take of a practice exercise counts, so the others leave the teacher's queue. */
export const flagReplacedTakes = prepare<{ studentId: string; exerciseRevisionId: string }>()((
  db,
  arg,
) => {
  const hasNewer = sql<boolean>`exists (
      select from attempt as newer
      where newer."userId" = attempt."userId"
        and newer."exerciseRevisionId" = attempt."exerciseRevisionId"
        and (newer.take, newer."finishedAt") > (attempt.take, attempt."finishedAt")
    )`;
  return db
    .updateTable('attempt')
    .set({ isReplaced: hasNewer })
    .where('userId', '=', arg('studentId'))
    .where('exerciseRevisionId', '=', arg('exerciseRevisionId'))
    .where('submissionId', 'is', null)
    .where('isReplaced', '!=', hasNewer);
});

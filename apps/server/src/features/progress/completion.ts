import { sql, type Expression } from 'kysely';
import type { Database } from '../../platform/database/connect';
import type { Operand } from '../../platform/database/prepare';

/**
 * Now, if this much study completes one of the revisions; otherwise null. Both the revision that the
 * student saw and the current one count, so that a teacher's edit never takes a finished lesson back.
 */
export const completionTime = (
  revisionIds: Operand<string[]>,
  study: { viewed: Expression<unknown>; testSubmitted: Expression<unknown> },
) => sql<Date | null>`(
  select now() from "lessonRevision"
  where id = any(${revisionIds}::uuid[])
    and "blockIds" <@ ${study.viewed}
    and (${study.testSubmitted} or not "hasTest")
  limit 1
)`;

export const storedStudy = {
  viewed: sql`progress."viewedBlockIds"`,
  testSubmitted: sql`progress.sittings > 0`,
};

/** A new revision may have dropped just the block or the test that some students still lacked. */
export const completeUnder = (db: Database, lessonId: string, revisionId: string) =>
  db
    .updateTable('progress')
    .set({ completedAt: completionTime([revisionId], storedStudy) })
    .where('lessonId', '=', lessonId)
    .where('completedAt', 'is', null)
    .execute();

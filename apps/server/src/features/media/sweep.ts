import { sql } from 'kysely';
import { fromNow } from '../../platform/database/columns';
import type { Database } from '../../platform/database/connect';
import { defineJob } from '../../platform/jobs';
import { discardUnusedFile } from './stored-files';

/** Long enough for a teacher's undo, or for an edit that waits in an offline browser. */
const LONG_AGO = fromNow('-30 days');

/** The institutes' files to which no foreign key points. The catalogue knows every such key. */
export async function unusedMedia(db: Database) {
  const { rows: keys } = await sql<{ table: string; column: string }>`
    select relname as table, attname as column
    from pg_constraint
    join pg_class on pg_class.oid = conrelid
    join pg_attribute on (attrelid, attnum) = (conrelid, conkey[1])
    where confrelid = 'media'::regclass`.execute(db);

  const unreferenced = keys.map(
    ({ table, column }) =>
      sql`not exists (select from ${sql.id(table)} where ${sql.id(table, column)} = media.id)`,
  );
  return {
    isUnused: sql<boolean>`media."instituteId" is not null and ${sql.join(unreferenced, sql` and `)}`,
  };
}

export const sweepFiles = defineJob(
  'sweepFiles',
  ({ db }) =>
    db.transaction().execute(async (tx) => {
      await tx
        .deleteFrom('lessonMedia')
        .using('lessonDraft')
        .whereRef('lessonDraft.lessonId', '=', 'lessonMedia.lessonId')
        .where('isPublished', 'is', false)
        .where('updatedAt', '<', LONG_AGO)
        .where(sql<boolean>`strpos(draft::text, "mediaId"::text) = 0`)
        .execute();

      const { isUnused } = await unusedMedia(tx);
      const removed = await tx
        .deleteFrom('media')
        .where('createdAt', '<', LONG_AGO)
        .where(isUnused)
        .returning('fileKey')
        .execute();
      for (const { fileKey } of removed) await discardUnusedFile.enqueue(tx, fileKey);
    }),
  { schedule: '43 2 * * *' },
);

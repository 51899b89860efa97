import { sql } from 'kysely';
import { fromNow } from '../../platform/database/columns';
import { foreignKeys, isUnreferenced } from '../../platform/database/foreign-keys';
import { defineJob } from '../../platform/jobs';
import { discardUnusedFile } from './stored-files';

/** Long enough for a teacher's undo, or for an edit that waits in an offline browser. */
const LONG_AGO = fromNow('-30 days');

const wasDroppedLongAgo = sql<boolean>`
  not "isPublished" and "updatedAt" < ${LONG_AGO} and strpos(draft::text, "mediaId"::text) = 0`;

export const sweepFiles = defineJob(
  'sweepFiles',
  ({ db }) =>
    db.transaction().execute(async (tx) => {
      await tx
        .deleteFrom('lessonMedia')
        .using('lessonDraft')
        .whereRef('lessonDraft.lessonId', '=', 'lessonMedia.lessonId')
        .where(wasDroppedLongAgo)
        .execute();
      await tx
        .deleteFrom('homeworkMedia')
        .using('homeworkDraft')
        .whereRef('homeworkDraft.homeworkId', '=', 'homeworkMedia.homeworkId')
        .where(wasDroppedLongAgo)
        .execute();

      const removed = await tx
        .deleteFrom('media')
        .where('createdAt', '<', LONG_AGO)
        .where('instituteId', 'is not', null)
        .where(isUnreferenced('media', await foreignKeys(tx)))
        .returning('fileKey')
        .execute();
      const fileKeys = removed.map(({ fileKey }) => fileKey);
      await discardUnusedFile.enqueue(tx, fileKeys, { priority: 1 });
    }),
  { schedule: '43 2 * * *' },
);

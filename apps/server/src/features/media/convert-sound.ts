import { defineJob } from '../../platform/jobs';
import { contentOf, discardUnusedFile, storeFile } from './stored-files';
import { convertFile } from './worker/threads';

/** The original goes only once its converted copy is stored, so a failure loses nothing. */
export const convertSound = defineJob('convertSound', async (services, id) => {
  const { db, files } = services;
  const original = await db
    .selectFrom('media')
    .where('id', '=', id)
    .where('type', '!=', 'audio/mp4')
    .select(['fileKey', 'bytes'])
    .executeTakeFirst();
  if (!original) return;

  try {
    await storeFile(services, contentOf(await convertFile(files, original)), (converted) =>
      db.transaction().execute(async (trx) => {
        await trx
          .updateTable('media')
          .where('fileKey', '=', original.fileKey)
          .set({ ...converted, type: 'audio/mp4', convertingUntil: null })
          .execute();
        await discardUnusedFile.enqueue(trx, original.fileKey);
      }),
    );
  } catch (error) {
    // Until another try succeeds, a fetch gets the original, which a teacher's browser plays.
    await db.updateTable('media').where('id', '=', id).set({ convertingUntil: null }).execute();
    throw error;
  }
});

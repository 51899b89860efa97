import { createHash, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { fromNow } from '../../platform/database/columns';
import { cancelJobsAbout, defineJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';

export interface Content {
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
  bytes: number;
}

export interface StoredFile {
  fileKey: string;
  bytes: number;
  sha256: string;
}

export const contentOf = (data: Uint8Array): Content => ({ chunks: [data], bytes: data.length });

export const discardUnusedFile = defineJob('discardUnusedFile', async ({ db, files }, fileKey) => {
  const naming = db.selectFrom('media').where('fileKey', '=', fileKey).select('id');
  if (!(await naming.executeTakeFirst())) await files.delete(fileKey);
});

/** Streams content into the store. It stays there only if `use` has a media row name it. */
export async function storeFile(
  services: Services,
  { chunks, bytes }: Content,
  use: (file: StoredFile) => Promise<void>,
) {
  const fileKey = randomUUID();
  const hash = createHash('sha256');
  async function* hashed() {
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
  }

  // In case this process dies before it can tidy up.
  await discardUnusedFile.enqueue(services.db, fileKey, { runAt: fromNow('2 days') });
  try {
    await services.files.put(fileKey, hashed(), bytes);
    await use({ fileKey, bytes, sha256: hash.digest('hex') });
  } finally {
    await services.db.transaction().execute(async (db) => {
      await cancelJobsAbout(db, sql`(select ${fileKey}::text)`);
      await discardUnusedFile.perform({ ...services, db }, fileKey);
    });
  }
}

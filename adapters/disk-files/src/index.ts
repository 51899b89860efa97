import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from '@icc/ports';

const partOf = (path: string) => `${path}.part`;

/** A new name is on the disk only once its folder is. */
async function syncFolder(path: string) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export function diskFiles(folder: string): FileStore {
  // Subfolders keep each listing short, however many recordings there are.
  function pathOf(key: string) {
    if (!/^[\da-z-]+$/i.test(key)) throw new Error('A key has only letters, digits and dashes.');
    return join(folder, key.slice(0, 2), key);
  }

  return {
    async put(key, content) {
      const path = pathOf(key);
      const madeFolder = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      // Opened first, so that a content that throws at once can't outrun the file's removal.
      const fd = await open(partOf(path), 'w', 0o600);
      try {
        await pipeline(content, createWriteStream(partOf(path), { fd, flush: true }));
        await rename(partOf(path), path);
      } catch (error) {
        await rm(partOf(path), { force: true });
        throw error;
      }
      await syncFolder(dirname(path));
      if (madeFolder) await syncFolder(folder);
    },

    async *read(key, range) {
      yield* createReadStream(pathOf(key), range);
    },

    async delete(key) {
      // A process that died while writing has left the part.
      const paths = [pathOf(key), partOf(pathOf(key))];
      await Promise.all(paths.map((path) => rm(path, { force: true })));
    },
  };
}

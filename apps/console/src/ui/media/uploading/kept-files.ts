import { LIMITS, remembering } from '@icc/domain';
import { openDB, type DBSchema } from 'idb';
import type { Upload } from './upload';

const KEPT_MS = 30 * 24 * 60 * 60_000;

export interface KeptFile {
  id: string;
  /** The page and the field that it was meant for. */
  place: string;
  file: Blob;
  keptAt: number;
}

interface Schema extends DBSchema {
  files: { key: string; value: KeptFile; indexes: { place: string; keptAt: number } };
}

async function openStore(teacherId: string) {
  const db = await openDB<Schema>(`icc:console:${teacherId}:uploads`, 1, {
    upgrade(fresh) {
      const files = fresh.createObjectStore('files', { keyPath: 'id' });
      files.createIndex('place', 'place');
      files.createIndex('keptAt', 'keptAt');
    },
  });
  const longAgo = IDBKeyRange.upperBound(Date.now() - KEPT_MS);
  for (const id of await db.getAllKeysFromIndex('files', 'keptAt', longAgo))
    await db.delete('files', id);
  return db;
}

/** Copies of a teacher's files, each of which outlasts the tab until its upload has ended. */
export const keptFilesOf = remembering((teacherId) => {
  const store = openStore(teacherId);
  const underWay = new Set<string>();
  const discard = async (id: string) => (await store).delete('files', id);

  function follow(id: string, upload: Upload) {
    underWay.add(id);
    upload.onEnd(() => void discard(id));
  }

  return {
    follow,
    discard,

    /** For a teacher whose account is deleted. */
    forget: async () => (await store).clear('files'),

    keep(place: string, file: Blob, upload: Upload) {
      // No recording is this large, so it is still on the teacher's disk. Its conversion needs the room.
      if (file.size > LIMITS.audioBytes) return;
      const kept = { id: upload.id, place, file, keptAt: Date.now() };
      follow(kept.id, upload);
      // Where there is no room for a copy, the upload goes on without one.
      store.then((db) => db.put('files', kept)).catch(() => undefined);
    },

    async leftAt(place: string) {
      const files = await (await store).getAllFromIndex('files', 'place', place);
      return files.filter(({ id }) => !underWay.has(id));
    },
  };
});

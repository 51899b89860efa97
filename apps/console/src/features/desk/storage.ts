import type { Entry, OutboxStorage } from '@icc/outbox';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { Write } from './writes';

interface Schema extends DBSchema {
  writes: { key: string; value: Entry<Write> };
}

/** Teachers who share a computer each have their own. */
export function outboxStorage(teacherId: string): OutboxStorage<Write> {
  let opened: Promise<IDBPDatabase<Schema>> | undefined;
  const database = () =>
    (opened ??= openDB<Schema>(`icc:console:${teacherId}:outbox`, 1, {
      upgrade: (db) => db.createObjectStore('writes'),
      terminated: () => (opened = undefined),
    }));

  return {
    keys: async () => (await database()).getAllKeys('writes'),
    get: async (id) => (await database()).get('writes', id),
    remove: async (id) => (await database()).delete('writes', id),
    async set(id, entry) {
      const write = (await database()).transaction('writes', 'readwrite', { durability: 'strict' });
      await Promise.all([write.store.put(entry, id), write.done]);
    },
  };
}

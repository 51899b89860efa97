import { openDB, type DBSchema } from 'idb';
import { connection } from './connection';

interface Schema<Value> extends DBSchema {
  entries: { key: string; value: Value };
}

/** A browser's database of values by key. */
export function indexedDb<Value>(name: string) {
  const database = connection((onLost) =>
    openDB<Schema<Value>>(name, 1, {
      upgrade: (created) => created.createObjectStore('entries'),
      // Safari drops the connections of a tab that has been in the background.
      terminated: onLost,
    }),
  );

  return {
    reading: async () => (await database()).transaction('entries').store,
    /** It is done only once the disk has it. */
    writing: async () =>
      (await database()).transaction('entries', 'readwrite', { durability: 'strict' }),
    remove: async (keys: string | IDBKeyRange) => (await database()).delete('entries', keys),
  };
}

import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { KeyValues } from './key-values';
import { changedKeys } from './storage-channel';

interface Schema extends DBSchema {
  entries: { key: string; value: string };
}

let opened: Promise<IDBPDatabase<Schema>> | undefined;

const database = () =>
  (opened ??= openDB<Schema>('student', 1, {
    upgrade: (db) => db.createObjectStore('entries'),
    // Safari drops the connections of a tab that has been in the background.
    terminated: () => (opened = undefined),
  }));

export const storage: KeyValues = {
  get: async (key) => (await database()).get('entries', key),

  async set(key, value) {
    const write = (await database()).transaction('entries', 'readwrite', { durability: 'strict' });
    await Promise.all([write.store.put(value, key), write.done]);
    changedKeys.postMessage(key);
  },

  async remove(key) {
    await (await database()).delete('entries', key);
    changedKeys.postMessage(key);
  },

  keysBetween: async (first, end) =>
    (await database()).getAllKeys('entries', IDBKeyRange.bound(first, end, false, true)),
};

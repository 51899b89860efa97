import { indexedDb } from './indexed-db';
import type { KeyValues } from './key-values';

const { reading, writing, remove } = indexedDb<string>('student');

/** Between a browser's tabs. None hears its own messages. */
const changedKeys = new BroadcastChannel('storage');

export const storage: KeyValues = {
  get: async (key) => (await reading()).get(key),

  async set(key, value) {
    const { store, done } = await writing();
    await Promise.all([store.put(value, key), done]);
    changedKeys.postMessage(key);
  },

  async remove(key) {
    await remove(key);
    changedKeys.postMessage(key);
  },

  keysBetween: async (first, end) =>
    (await reading()).getAllKeys(IDBKeyRange.bound(first, end, false, true)),

  watch(listener) {
    changedKeys.addEventListener('message', ({ data }: MessageEvent<string>) => listener(data));
  },
};

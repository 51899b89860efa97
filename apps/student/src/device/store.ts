import { storage } from './storage';

/** Values of one type, kept as JSON under one path of the device's storage. */
export interface Store<T> {
  get: (key: string) => Promise<T | undefined>;
  /** Rejects when the value could not be stored, as on a full disk. */
  set: (key: string, value: T) => Promise<void>;
  remove: (key: string) => Promise<void>;
  keys: () => Promise<string[]>;
  /** Hears, for as long as the app runs, of each key that another tab changes. */
  watch: (listener: (key: string) => void) => void;
}

export function openStore<T>(path: string): Store<T> {
  const prefix = `${path}/`;
  return {
    async get(key) {
      const json = await storage.get(prefix + key);
      return json === undefined ? undefined : (JSON.parse(json) as T);
    },
    set: (key, value) => storage.set(prefix + key, JSON.stringify(value)),
    remove: (key) => storage.remove(prefix + key),
    async keys() {
      // "0" is the character after "/".
      const keys = await storage.keysBetween(prefix, `${path}0`);
      return keys.map((key) => key.slice(prefix.length));
    },
    watch: (listener) =>
      storage.watch?.((key) => {
        if (key.startsWith(prefix)) listener(key.slice(prefix.length));
      }),
  };
}

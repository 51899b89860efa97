import { newId } from '../../platform';

interface Unsaved<T> {
  value: T;
  basedOn: string[];
}

export interface UnsavedCopy<T> {
  /** Takes over the oldest text that another tab left unsaved. */
  recover(): Unsaved<T> | null;
  write(unsaved: Unsaved<T>): void;
  clear(): void;
}

const prefixOf = (key: string) => `icc:console:unsaved:${key}:`;

/** Each key begins with its teacher's id. */
export function forgetUnsavedCopies(storage: Storage, teacherId: string) {
  const names = Object.keys(storage).filter((name) => name.startsWith(prefixOf(teacherId)));
  for (const name of names) storage.removeItem(name);
}

/** Each tab writes under a name of its own, so that two never overwrite each other's text. */
export function unsavedCopy<T>(storage: Storage, key: string): UnsavedCopy<T> {
  const prefix = prefixOf(key);
  const own = `${prefix}${Date.now()}:${newId()}`;

  return {
    recover() {
      const [oldest] = Object.keys(storage)
        .filter((name) => name.startsWith(prefix))
        .sort();
      const text = oldest && storage.getItem(oldest);
      if (!text) return null;
      storage.removeItem(oldest);
      storage.setItem(own, text);
      return JSON.parse(text) as Unsaved<T>;
    },
    write(unsaved) {
      try {
        storage.setItem(own, JSON.stringify(unsaved));
      } catch {
        // Full storage must not stop the save itself, and closing the tab still asks first.
      }
    },
    clear: () => storage.removeItem(own),
  };
}

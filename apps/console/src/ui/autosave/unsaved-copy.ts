import { newId } from '../../platform';

interface Unsaved<T> {
  value: T;
  basedOn: string[];
}

export interface UnsavedCopy<T> {
  /** Takes over the oldest text that another tab left unsaved. */
  recover(): Unsaved<T> | null;
  write(unsaved: Unsaved<T>): void;
  /** For typing: a long lesson takes too long to write out at every key. */
  writeSoon(unsaved: Unsaved<T>): void;
  clear(): void;
}

const SOON_MS = 300;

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

  let waiting: Unsaved<T> | undefined;

  function write(unsaved: Unsaved<T>) {
    waiting = undefined;
    try {
      storage.setItem(own, JSON.stringify(unsaved));
    } catch {
      // Full storage must not stop the save itself, and closing the tab still asks first.
    }
  }

  function writeWaiting() {
    window.removeEventListener('pagehide', writeWaiting);
    if (waiting) write(waiting);
  }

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
    write,
    writeSoon(unsaved) {
      if (!waiting) setTimeout(writeWaiting, SOON_MS);
      waiting = unsaved;
      window.addEventListener('pagehide', writeWaiting);
    },
    clear() {
      waiting = undefined;
      storage.removeItem(own);
    },
  };
}

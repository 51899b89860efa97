import { createSaver, type Remote, type Saver, type Versioned } from './saver';
import { unsavedCopy } from './unsaved-copy';

const savers = new Map<string, unknown>();

/** A saver outlives its editor, so that it goes on trying after the teacher has moved on. */
export function openSaver<T>(key: string, stored: Versioned<T>, remote: Remote<T>): Saver<T> {
  // A key names one document, and so one type.
  if (savers.has(key)) return savers.get(key) as Saver<T>;

  const saver = createSaver(stored, remote, unsavedCopy<T>(localStorage, key));
  savers.set(key, saver);

  const save = () => void saver.flush();
  window.addEventListener('online', save);
  document.addEventListener('visibilitychange', save);
  window.addEventListener('beforeunload', (event) => {
    if (saver.store.getState().status !== 'saved') event.preventDefault();
    save();
  });
  return saver;
}

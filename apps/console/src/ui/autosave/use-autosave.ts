import { refusal } from '@icc/api';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession, useTeacher } from '../../platform';
import { openSaver } from './open-saver';
import type { Remote, Versioned } from './saver';

interface AutosaveOptions<T> extends Remote<T> {
  /** Names the document, such as `lesson:<id>`. */
  key: string;
  /** The document as the screen's query last read it. */
  stored: Versioned<T>;
}

/** A saver outlives a sign-out, and must not go on in the name of the next teacher to sign in. */
const onlyAs = <T>(teacherId: string, remote: Remote<T>): Remote<T> => ({
  ...remote,
  save: (value, versions) =>
    useSession.getState().account?.users.some(({ id }) => id !== teacherId)
      ? Promise.reject(refusal('SESSION_ENDED'))
      : remote.save(value, versions),
});

/** State that saves itself as it changes, and on leaving. */
export function useAutosave<T extends object>({ key, stored, ...calls }: AutosaveOptions<T>) {
  const teacherId = useTeacher().id;
  const remote = onlyAs(teacherId, calls);
  const saver = openSaver(`${teacherId}:${key}`, stored, remote);
  const { store, edit, flush, keepMine, takeTheirs } = saver;

  useEffect(() => {
    saver.connect(remote);
    saver.receive(stored);
  });

  useEffect(() => {
    void flush();
    return () => void flush();
  }, [flush]);

  const setValue = useCallback(
    (next: T | ((current: T) => T)) =>
      edit(typeof next === 'function' ? next(store.getState().value) : next),
    [edit, store],
  );

  return { ...useStore(store), setValue, flush, keepMine, takeTheirs };
}

export type Autosave<T extends object> = ReturnType<typeof useAutosave<T>>;
export type AutosaveControls = Omit<Autosave<object>, 'value' | 'setValue'>;

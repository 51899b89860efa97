import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useTeacher } from '../../platform';
import { openSaver } from './open-saver';
import type { Remote, Versioned } from './saver';

interface AutosaveOptions<T> extends Remote<T> {
  /** Names the document, such as `lesson:<id>`. */
  key: string;
  /** The document as the screen's query last read it. */
  stored: Versioned<T>;
}

/** State that saves itself as it changes, and on leaving. */
export function useAutosave<T extends object>({ key, stored, ...remote }: AutosaveOptions<T>) {
  const saver = openSaver(`${useTeacher().id}:${key}`, stored, remote);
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

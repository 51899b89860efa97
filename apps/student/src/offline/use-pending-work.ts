import { useSyncExternalStore } from 'react';
import { useStudent } from './student';
import type { PendingWrite } from './writes';

/** What the student has done that the server doesn't have yet, oldest first. */
export function usePendingWork(): readonly PendingWrite[] {
  const { outbox } = useStudent();
  return useSyncExternalStore(outbox.subscribe, outbox.items);
}

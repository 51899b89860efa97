import { useStudent } from './student';
import { useWhileInView } from './use-while-in-view';
import type { PendingWrite } from './writes';

/** What the student has done that the server doesn't have yet, oldest first. */
export function usePendingWork(): readonly PendingWrite[] {
  const { outbox } = useStudent();
  return useWhileInView(outbox.subscribe, outbox.items);
}

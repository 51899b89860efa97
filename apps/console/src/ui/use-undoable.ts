import { notifyUndo } from './notify';
import { useWrite } from './use-write';

/** Deletes at once and offers the way back, through a route that takes both directions. */
export function useUndoable(setDeleted: (id: string, isDeleted: boolean) => Promise<unknown>) {
  const restore = useWrite((id: string) => setDeleted(id, false));
  return useWrite(async ({ id, message }: { id: string; message: string }) => {
    await setDeleted(id, true);
    notifyUndo(message, () => restore.mutate(id));
  });
}

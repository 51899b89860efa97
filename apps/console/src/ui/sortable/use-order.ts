import { useMutation, useQueryClient } from '@tanstack/react-query';
import { notifyError } from '../notify';

/** Shows a new order at once, and the stored one again if it can't be saved. */
export function useOrder<Item extends { id: string }>(
  stored: Item[],
  save: (ids: string[]) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  const { mutate, variables, isPending } = useMutation({
    // Quick moves are saved one after another, so that the last is the one that stays.
    scope: { id: 'order' },
    mutationFn: (ids: string[]) => save(ids),
    onError: notifyError,
    onSuccess: () => queryClient.invalidateQueries(),
  });

  const items = isPending
    ? stored.toSorted((a, b) => variables.indexOf(a.id) - variables.indexOf(b.id))
    : stored;
  return { items, ids: items.map(({ id }) => id), reorder: mutate };
}

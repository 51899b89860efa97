import { useWrite } from '../use-write';

/** Shows a new order at once, and the stored one again if it can't be saved. */
export function useOrder<Item extends { id: string }>(
  stored: Item[],
  save: (ids: string[]) => Promise<unknown>,
) {
  const { mutate, variables, isPending } = useWrite(save, 'order');

  const items = isPending
    ? stored.toSorted((a, b) => variables.indexOf(a.id) - variables.indexOf(b.id))
    : stored;
  return { items, ids: items.map(({ id }) => id), reorder: mutate };
}

import { newItemId, type Random } from '../../random';

/** Gives items fresh ids. `rename` carries a key's references over to them. */
export function withFreshIds<T extends { id: string }>(items: readonly T[], random: Random) {
  const freshIds = new Map(items.map(({ id }) => [id, newItemId(random)]));
  const rename = (id: string) => freshIds.get(id) ?? id;
  return { items: items.map((item) => ({ ...item, id: rename(item.id) })), rename };
}

import { oneAtATime } from './one-at-a-time';
import type { Delivery, Entry, Item, Label, OutboxStorage } from './types';

const UNTRIED: Delivery = { status: 'waiting', failures: 0 };

/** The stored entries, mirrored in memory with how far each one's delivery has got. */
export function createLedger<Write extends object>(storage: OutboxStorage<Write>) {
  let items: readonly Item<Write>[] = [];
  // A slow read must not undo a write that came after it.
  const inTurn = oneAtATime();
  const listeners = new Set<() => void>();

  function publish(next: readonly Item<Write>[]) {
    items = next;
    for (const listener of listeners) listener();
  }

  async function load() {
    const known = new Map(items.map((item) => [item.id, item]));
    const ids = new Set(await storage.keys());
    const found = await Promise.all(
      [...ids].filter((id) => !known.has(id)).map((id) => storage.get(id)),
    );
    const added = found.flatMap((entry) => (entry ? [{ ...entry, ...UNTRIED }] : []));
    const kept = items.filter(({ id }) => ids.has(id));
    if (added.length === 0 && kept.length === items.length) return;
    publish([...kept, ...added].sort((a, b) => a.position - b.position));
  }

  return {
    /** Oldest first. The array is replaced whenever anything in it changes. */
    items: () => items,

    subscribe(this: void, listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Takes in whatever another tab has added or sent. */
    load: () => inTurn(load),

    add: (write: Write, { id, after, createdAt }: Label) =>
      inTurn(async () => {
        await load();
        if (items.some((item) => item.id === id)) return;
        const position = (items.at(-1)?.position ?? 0) + 1;
        const entry: Entry<Write> = { ...write, id, after, position, createdAt };
        await storage.set(id, entry);
        publish([...items, { ...entry, ...UNTRIED }]);
      }),

    remove: (id: string) =>
      inTurn(async () => {
        await storage.remove(id);
        publish(items.filter((item) => item.id !== id));
      }),

    note(id: string, delivery: Partial<Delivery>) {
      publish(items.map((item) => (item.id === id ? { ...item, ...delivery } : item)));
    },
  };
}

import { hashKey, partialMatchKey } from '@tanstack/react-query';
import type { DataTag, QueryFunction, QueryKey } from '@tanstack/react-query';
import { DiskFullError } from '../device/files/disk-full';
import type { Store } from '../device/store';
import { createQueryClient, isKept, KEPT } from './query-client';

const STALE = { updatedAt: 0 };

export interface ReadOptions<Data> {
  queryKey: QueryKey;
  queryFn: QueryFunction<Data>;
}

type KeyOf<Data> = DataTag<QueryKey, Data, unknown>;

/** One student's replies from the server, each stored by itself and with no expiry. */
export function createCache(copies: Store<unknown>) {
  // A copy that a full disk refuses costs nothing but reading it offline.
  const keep = (key: QueryKey, data: unknown) =>
    copies.set(hashKey(key), data).catch(() => undefined);

  const queries = createQueryClient({
    onReply: (key, data) => void keep(key, data),
    onGone: (key) => void copies.remove(hashKey(key)),
  });

  /** Brings the stored copy into memory, as stale data, unless something newer is there. */
  async function restore(key: QueryKey) {
    if (queries.getQueryData(key) !== undefined) return;
    const copy = await copies.get(hashKey(key)).catch(() => undefined);
    if (queries.getQueryData(key) === undefined) queries.setQueryData(key, copy, STALE);
  }

  const insist = (key: QueryKey, data: unknown) =>
    copies.set(hashKey(key), data).catch((cause: unknown) => {
      throw new DiskFullError({ cause });
    });

  // Work that another tab has sent leaves this tab's outbox too, and must not leave its screens.
  copies.watch((hash) => {
    const query = queries.getQueryCache().get(hash);
    if (!query) return;
    copies.get(hash).then(
      (copy) => queries.setQueryData(query.queryKey, copy, STALE),
      () => undefined,
    );
  });

  const refreshListeners = new Set<() => void>();

  return {
    queries,
    restore,

    /** Gives an up-to-date reply once it is on the device, and rejects if it could not be. */
    async hold<Data>({ queryKey, queryFn }: ReadOptions<Data>): Promise<Data> {
      // A screen that opens meanwhile shares this request, and must not wait for it.
      await restore(queryKey);
      const data = await queries.fetchQuery({ queryKey, queryFn, meta: KEPT });
      await insist(queryKey, data);
      return data;
    },

    /** Keeps a value of the app's own among the replies. It rejects on a full disk. */
    async put<Data>(key: KeyOf<Data>, data: NoInfer<Data>) {
      await insist(key, data);
      queries.setQueryData<Data>(key, () => data);
    },

    /** What the device holds, without asking the server. */
    async peek<Data>(key: KeyOf<Data>): Promise<Data | undefined> {
      await restore(key);
      return queries.getQueryData<Data>(key);
    },

    /** Fetches and keeps a reply that no screen is showing yet. It never rejects. */
    fetchAhead: <Data>({ queryKey, queryFn }: ReadOptions<Data>) =>
      queries.prefetchQuery({ queryKey, queryFn, meta: KEPT, staleTime: 0 }),

    /** Changes a reply that the device holds, in memory and on disk. */
    async amend<Data>(key: KeyOf<Data>, change: (data: NoInfer<Data>) => NoInfer<Data>) {
      await restore(key);
      // A reply already on its way may be older than the change, so it is asked for again.
      const wasFetching = queries.isFetching({ queryKey: key }) > 0;
      if (wasFetching) await queries.cancelQueries({ queryKey: key });
      const data = queries.setQueryData<Data>(key, (held) => held && change(held), STALE);
      if (wasFetching) void queries.invalidateQueries({ queryKey: key });
      if (data !== undefined) await keep(key, data);
    },

    /** Fetches what is on screen again now, and the rest when it is next shown. */
    refresh: () => {
      for (const listener of refreshListeners) listener();
      return queries.invalidateQueries({ predicate: isKept });
    },

    onRefresh(listener: () => void): () => void {
      refreshListeners.add(listener);
      return () => refreshListeners.delete(listener);
    },

    hasFailures: () =>
      queries
        .getQueryCache()
        .getAll()
        .some(({ state }) => state.status === 'error'),

    /** Removes every reply whose key matches, or all of them. */
    async forget(queryKey: QueryKey = []) {
      queries.removeQueries({ queryKey });
      const matches = (hash: string) => partialMatchKey(JSON.parse(hash) as QueryKey, queryKey);
      await Promise.all((await copies.keys()).filter(matches).map(copies.remove));
    },
  };
}

export type Cache = ReturnType<typeof createCache>;

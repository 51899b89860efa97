import { UnreachableError } from '@icc/api';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReadOptions } from './cache';
import { KEPT } from './query-client';
import { useStudent } from './student';

export interface Read<Data> {
  data: Data | undefined;
  /** Why there is no data. A failed refresh of a copy that is showing is no error. */
  error: unknown;
  isSyncing: boolean;
  isOffline: boolean;
  refetch: () => Promise<unknown>;
}

interface Options {
  enabled?: boolean;
  /** Fetches only when nothing is in memory. For layouts, which outlast the screens in them. */
  passive?: boolean;
}

/** Shows the device's copy at once, and refreshes and follows it while its screen is in view. */
export function useCachedQuery<Data>(
  { queryKey, queryFn }: ReadOptions<Data>,
  { enabled = true, passive = false }: Options = {},
): Read<Data> {
  const { cache } = useStudent();
  const isInView = useIsFocused();

  const query = useQuery<Data>({
    queryKey,
    meta: KEPT,
    enabled: ({ state }) => enabled && ((isInView && !passive) || state.data === undefined),
    notifyOnChangeProps: isInView ? undefined : [],
    async queryFn(context) {
      await cache.restore(queryKey);
      return queryFn(context);
    },
  });

  // Getters, because a query draws its reader again for every property that was ever read.
  const hasData = query.data !== undefined;
  return {
    data: query.data,
    get error() {
      return hasData || query.isFetching ? null : query.error;
    },
    get isSyncing() {
      return hasData && query.isFetching;
    },
    get isOffline() {
      return hasData && query.error instanceof UnreachableError;
    },
    refetch: () => query.refetch(),
  };
}

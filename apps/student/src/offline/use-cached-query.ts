import { UnreachableError } from '@icc/api';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { KEPT, type ReadOptions } from './cache';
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

/** Shows the device's copy at once, and refreshes it while its screen is the one in view. */
export function useCachedQuery<Data>(
  { queryKey, queryFn }: ReadOptions<Data>,
  { enabled = true, passive = false }: Options = {},
): Read<Data> {
  const { cache } = useStudent();
  const isInView = useIsFocused() && !passive;

  const { data, error, isFetching, refetch } = useQuery<Data>({
    queryKey,
    meta: KEPT,
    enabled: ({ state }) => enabled && (isInView || state.data === undefined),
    async queryFn(context) {
      await cache.restore(queryKey);
      return queryFn(context);
    },
  });

  const hasData = data !== undefined;
  return {
    data,
    error: hasData || isFetching ? null : error,
    isSyncing: hasData && isFetching,
    isOffline: hasData && error instanceof UnreachableError,
    refetch: () => refetch(),
  };
}

import { isRefusal, refusalOf } from '@icc/api';
import { QueryCache, QueryClient, type Query, type QueryKey } from '@tanstack/react-query';

/** The socket says when something changes, so this only bounds what a missed message can cost. */
const FRESH_FOR_MS = 60_000;

/** The `meta` of a query whose replies are kept on the device. */
export const KEPT = { isKept: true };

export const isKept = ({ meta }: Pick<Query, 'meta'>) => meta?.isKept === true;

interface Keeper {
  onReply: (key: QueryKey, data: unknown) => void;
  /** The server no longer has it, or no longer shows it to this student. */
  onGone: (key: QueryKey) => void;
}

export const createQueryClient = ({ onReply, onGone }: Keeper) =>
  new QueryClient({
    queryCache: new QueryCache({
      onSuccess(data, query) {
        if (isKept(query)) onReply(query.queryKey, data);
      },
      onError(error, query) {
        if (!isKept(query) || !isRefusal(error, 'NOT_FOUND')) return;
        query.setState({ data: undefined });
        onGone(query.queryKey);
      },
    }),
    defaultOptions: {
      // What the device believes about its network may prompt a request, but never forbids one.
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        staleTime: FRESH_FOR_MS,
        refetchOnWindowFocus: false,
        retry: (failures, error) => failures < 1 && !refusalOf(error),
        retryDelay: 300,
      },
    },
  });

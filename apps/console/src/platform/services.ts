import { createClient, refusalOf } from '@icc/api';
import type { CrashReporter, LiveRoomProvider } from '@icc/ports';
import { createSafeContext } from '@mantine/core';
import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import { QueryClient } from '@tanstack/react-query';
import { useSession } from './account';

export interface Settings {
  serverUrl: string;
  reportCrash?: CrashReporter;
  /** The student app's web build, which draws every preview. */
  studentUrl: string;
  /** Fetches the provider's code when a room is first opened. */
  loadLiveRooms: () => Promise<LiveRoomProvider>;
}

export function createServices({ serverUrl, ...settings }: Settings) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Paused requests would leave a spinner where the teacher needs to hear "you are offline".
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) => failures < 1 && !refusalOf(error),
      },
    },
  });

  const client = createClient({
    serverUrl,
    app: 'console',
    onAccount: (account) =>
      useSession.setState((before) =>
        before.account ? { account, wasCutShort: !account } : { account },
      ),
  });

  useSession.subscribe(({ account }, before) => {
    if (before.account && before.account.id !== account?.id) queryClient.clear();
  });

  return { client, queries: createTanstackQueryUtils(client.api), queryClient, ...settings };
}

export type Services = ReturnType<typeof createServices>;
export type Queries = Services['queries'];

export const [ServicesContext, useServices] = createSafeContext<Services>(
  'The console has not been started.',
);

export const useClient = () => useServices().client;

/** TanStack Query's options and keys for every route of the contract. */
export const useQueries = () => useServices().queries;

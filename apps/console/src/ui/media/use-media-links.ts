import type { Client, Outputs } from '@icc/api';
import { LIMITS } from '@icc/domain';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useClient } from '../../platform';

/** Well inside the life of a link, so that one or two renewals may fail. */
const RENEW_MS = 3 * 60_000;
const GATHER_MS = 10;

let gathering: { ids: string[]; reply: Promise<Outputs['media']['mediaLinks']> } | undefined;

/** The links that a screen's parts ask for together travel in one request. */
async function fetchLink(client: Client, id: string): Promise<[string, string][]> {
  if (!gathering || gathering.ids.length === LIMITS.mediaLinks) {
    const ids: string[] = [];
    const reply = new Promise((resolve) => setTimeout(resolve, GATHER_MS)).then(() => {
      if (gathering?.ids === ids) gathering = undefined;
      return client.api.media.mediaLinks({ ids });
    });
    gathering = { ids, reply };
  }
  gathering.ids.push(id);
  const link = (await gathering.reply).links.find((each) => each.id === id);
  return link ? [[id, client.serverUrl + link.path]] : [];
}

const combine = (results: UseQueryResult<[string, string][]>[]) =>
  Object.fromEntries(results.flatMap(({ data }) => data ?? []));

/** Addresses by media id, renewed for as long as they are on screen. */
export function useMediaLinks(ids: string[]): Record<string, string> {
  const client = useClient();
  return useQueries({
    combine,
    queries: ids.map((id) => ({
      queryKey: ['mediaLink', id],
      queryFn: () => fetchLink(client, id),
      staleTime: RENEW_MS,
      gcTime: RENEW_MS,
      refetchInterval: RENEW_MS,
      refetchIntervalInBackground: true,
    })),
  });
}

import type { Change } from '@icc/api';
import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from './account';
import { coalesce } from './coalesce';
import { useServices, type Queries } from './services';

type Topic = Exclude<Change['topic'], 'profile'>;

/** A whole class hands in its test within a minute, and the table needn't be fetched for each. */
const REST_MS = 1_000;

const readsByTopic = (queries: Queries): Record<Topic, { key(): QueryKey }[]> => ({
  institute: [queries.institute],
  // It can bring a class with all its work, or take one away.
  staff: [queries],
  live: [queries.live],
  classes: [
    queries.classes,
    queries.hifz,
    queries.homework,
    queries.progress,
    queries.courses.courses,
    queries.institute,
  ],
  course: [queries.courses, queries.classes, queries.progress],
  messages: [queries.messages],
  homework: [queries.homework, queries.progress],
  hifz: [queries.hifz, queries.progress.classRecord],
  progress: [queries.review, queries.hifz, queries.progress, queries.homework, queries.work],
});

/** Fetches again whatever the server's socket says has changed. */
export function useLiveChanges() {
  const { client, queries, queryClient } = useServices();

  useEffect(() => {
    const refresh = coalesce((topics: Topic[]) => {
      const reads = topics.flatMap((topic) => readsByTopic(queries)[topic]);
      return Promise.all(
        reads.map((read) => queryClient.invalidateQueries({ queryKey: read.key() })),
      );
    }, REST_MS);
    const refreshProfile = coalesce(
      async () => useSession.setState(await client.api.accounts.me()),
      REST_MS,
    );

    return client.listen({
      onConnect: () => void queryClient.invalidateQueries({}, { cancelRefetch: false }),
      onChange: ({ topic }) => (topic === 'profile' ? refreshProfile(topic) : refresh(topic)),
    });
  }, [client, queries, queryClient]);
}

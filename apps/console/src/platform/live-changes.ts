import type { Change } from '@icc/api';
import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from './account';
import { coalesce } from './coalesce';
import { useServices, type Queries } from './services';

type Topic = Exclude<Change['topic'], 'profile'>;

/** A whole class hands in its test within a minute, and the table needn't be fetched for each. */
const REST_MS = 1_000;

function readsByTopic(queries: Queries): Record<Topic, { key(): QueryKey }[]> {
  const { classes, courses, hifz, homework, live, messages, progress, review, work } = queries;
  const { workplace } = queries.institute;
  return {
    institute: [workplace],
    // It can bring a class with all its work, or take one away.
    staff: [queries],
    live: [live],
    classes: [workplace, classes, hifz, homework, progress, courses.courses],
    course: [workplace, courses, classes, progress],
    messages: [workplace, messages],
    homework: [workplace, homework, progress],
    hifz: [hifz, progress.classRecord],
    progress: [workplace, review, hifz, progress, homework, work],
  };
}

/** Fetches again whatever the server's socket says has changed. */
export function useLiveChanges() {
  const { client, queries, queryClient } = useServices();

  useEffect(() => {
    const readsOf = readsByTopic(queries);
    const refresh = coalesce((topics: Topic[]) => {
      const reads = [...new Set(topics.flatMap((topic) => readsOf[topic]))];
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

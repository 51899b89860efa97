import type { QueueEntry } from '@icc/api';
import { useCallbackRef } from '@mantine/hooks';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useQueries } from '../../../platform';
import { useDesk, usePendingWrites } from '../../desk/desk-provider';
import type { QueueFilters } from './filters';

const FEWEST_AHEAD = 6;

/** The open entry changes only by the teacher's hand, so no key lands on a student unseen. */
export function useQueue(filters: QueueFilters) {
  const desk = useDesk();
  usePendingWrites();
  const [current, open] = useState<QueueEntry>();
  const [skipped, setSkipped] = useState<string[]>([]);
  const query = useInfiniteQuery(
    useQueries().review.reviewQueue.infiniteOptions({
      input: (after: string | undefined) => ({ ...filters, after }),
      initialPageParam: undefined,
      getNextPageParam: ({ next }) => next,
    }),
  );

  const turnOf = ({ attemptId }: QueueEntry) => skipped.lastIndexOf(attemptId);
  const ahead = (query.data?.pages ?? [])
    .flatMap(({ entries }) => entries)
    .filter((entry) => entry.attemptId !== current?.attemptId && !desk.isMarked(entry))
    .sort((a, b) => turnOf(a) - turnOf(b));
  if (!current && ahead[0]) open(ahead[0]);

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const isRunningLow = ahead.filter((entry) => turnOf(entry) < 0).length < FEWEST_AHEAD;
  useEffect(() => {
    if (isRunningLow && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [isRunningLow, hasNextPage, isFetching, isError, fetchNextPage]);

  const skip = useCallbackRef(() => {
    if (current) setSkipped([...skipped, current.attemptId]);
    open(ahead[0]);
  });

  const readyItem = ({ attemptId }: QueueEntry) =>
    query.data?.pages[0]?.ready.find(({ attempt }) => attempt.id === attemptId);

  return { query, readyItem, current, ahead, open, skip };
}

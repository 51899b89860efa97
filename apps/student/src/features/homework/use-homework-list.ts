import { useInfiniteQuery } from '@tanstack/react-query';
import { useCachedQuery, useStudent } from '../../offline';

/** The first page is kept on the device. Older ones are fetched as the student scrolls to them. */
export function useHomeworkList() {
  const { id: studentId, client, reads } = useStudent();
  const read = useCachedQuery(reads.homeworkList());
  const from = read.data?.next ?? undefined;
  const older = useInfiniteQuery({
    queryKey: ['olderHomework', from],
    queryFn: ({ pageParam: after }) => client.api.homework.homeworkForUser({ studentId, after }),
    initialPageParam: from,
    getNextPageParam: ({ next }) => next,
    enabled: false,
  });

  return {
    read,
    homework: [read.data, ...(older.data?.pages ?? [])].flatMap((page) => page?.homework ?? []),
    loadMore: () => void (from && older.fetchNextPage({ cancelRefetch: false })),
  };
}

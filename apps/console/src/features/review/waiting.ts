import { useQuery } from '@tanstack/react-query';
import { useQueries } from '../../platform';

export const useWaitingGroups = () =>
  useQuery(useQueries().review.reviewCounts.queryOptions()).data?.groups ?? [];

export const totalOf = (groups: { waiting: number }[]) =>
  groups.reduce((sum, { waiting }) => sum + waiting, 0);

export const useWaitingCount = ({
  classId,
  homeworkId,
  kind,
}: Record<string, string | undefined> = {}) =>
  totalOf(
    useWaitingGroups().filter(
      (group) =>
        (!classId || group.classId === classId) &&
        (!homeworkId || group.homework?.id === homeworkId) &&
        (!kind || group.kind === kind),
    ),
  );

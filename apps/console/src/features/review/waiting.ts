import { useWorkplace } from '../../platform';
import type { QueueFilters } from './queue/filters';

export const useWaitingCount = ({ classId, homeworkId, kind }: Partial<QueueFilters> = {}) =>
  useWorkplace()
    .toReview.filter(
      (group) =>
        (!classId || group.classId === classId) &&
        (!homeworkId || group.homework?.id === homeworkId) &&
        (!kind || group.kind === kind),
    )
    .reduce((sum, { waiting }) => sum + waiting, 0);

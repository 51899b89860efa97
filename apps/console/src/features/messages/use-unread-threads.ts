import { useQuery } from '@tanstack/react-query';
import { useQueries } from '../../platform';

export const useUnreadThreads = () =>
  useQuery(useQueries().messages.unreadThreads.queryOptions()).data?.unread;

import type { Correction } from '@icc/domain';
import { useQuery } from '@tanstack/react-query';
import { useQueries } from '../../../platform';
import { usePendingWrites } from '../../desk/desk-provider';

/** Including those still on their way, which can be attached at once. */
export function useSavedCorrections(): Correction[] {
  const options = useQueries().review.savedCorrections.queryOptions({ staleTime: 60_000 });
  const stored = useQuery(options).data?.corrections ?? [];
  const unsent = usePendingWrites()
    .flatMap((write) => (write.type === 'saveCorrection' ? write.correction : []))
    .filter(({ id }) => !stored.some((each) => each.id === id));
  return [...stored, ...unsent];
}

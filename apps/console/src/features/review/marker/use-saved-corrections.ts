import type { Correction } from '@icc/domain';
import { useWorkplace } from '../../../platform';
import { usePendingWrites } from '../../desk/desk-provider';

/** Including those still on their way, which can be attached at once. */
export function useSavedCorrections(): Correction[] {
  const stored = useWorkplace().savedCorrections;
  const unsent = usePendingWrites(({ type }) => type === 'saveCorrection')
    .flatMap((write) => ('correction' in write ? write.correction : []))
    .filter(({ id }) => !stored.some((each) => each.id === id));
  return [...stored, ...unsent];
}

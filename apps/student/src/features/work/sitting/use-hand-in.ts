import { useMutation } from '@tanstack/react-query';
import { stopMedia } from '../../../ui/media';
import { useWorkInHand } from '../work-in-hand';
import { handIn, type Sitting } from './sitting';

export function useHandIn() {
  const work = useWorkInHand();
  return useMutation({
    scope: { id: 'handIn' },
    async mutationFn(sitting: Sitting) {
      // A recording that is still running becomes its answer first.
      await stopMedia();
      await handIn(work, sitting);
    },
  });
}

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { notifyError } from './notify';

/**
 * A write behind a button. It stays pending until the screen shows it, and a failure is told. Writes
 * that name one `queue` are sent one after another, so that the last one made is the one that stays.
 */
export function useWrite<Input = void>(write: (input: Input) => Promise<unknown>, queue?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    scope: queue ? { id: queue } : undefined,
    mutationFn: (input: Input) => write(input),
    onError: notifyError,
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { notifyError } from './notify';

/** A write behind a button. It stays pending until the screen shows it, and a failure is told. */
export function useWrite<Input = void>(write: (input: Input) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(input),
    onError: notifyError,
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

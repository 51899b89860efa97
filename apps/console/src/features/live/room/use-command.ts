import { useMutation } from '@tanstack/react-query';
import { notifyError } from '../../../ui';

/** Commands go one after another, and their outcome comes back in the room's next snapshot. */
export const useCommand = <Input>(send: (input: Input) => Promise<unknown>) =>
  useMutation({
    scope: { id: 'room' },
    mutationFn: (input: Input) => send(input),
    onError: notifyError,
  }).mutate;

import type { Client } from '@icc/api';
import { onChanceToSync } from '../device/network';
import type { Student } from './student';

/** Sends and refetches whenever there is reason to, until the returned function is called. */
export function stayInSync(client: Client, students: Student[], refreshAccount: () => void) {
  const refetch = () => students.forEach(({ cache }) => void cache.refresh());

  function catchUp() {
    students.forEach(({ outbox }) => void outbox.wake());
    refetch();
    refreshAccount();
  }

  const stopWatching = onChanceToSync(catchUp);
  const stopListening = client.listen({
    onConnect(isReconnection) {
      // On a first connection the screen has only just fetched, unless the app started offline.
      if (isReconnection || students.some(({ cache }) => cache.hasFailures())) catchUp();
    },
    onChange: ({ topic }) => (topic === 'profile' ? refreshAccount() : refetch()),
  });

  return () => {
    stopWatching();
    stopListening();
  };
}

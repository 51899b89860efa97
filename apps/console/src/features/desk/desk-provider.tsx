import { createSafeContext } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useServices, useTeacher } from '../../platform';
import { notifyError } from '../../ui';
import { openDesk, type Desk } from './desk';
import type { PendingWrite } from './writes';

export const [DeskContext, useDesk] = createSafeContext<Desk>('No teacher is signed in.');

/** Sends the teacher's marks from any page, for as long as they are signed in. */
export function DeskProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const teacher = useTeacher();
  const [desk] = useState(() => openDesk(services, teacher.id));
  const [isRead, setRead] = useState(false);
  const { outbox } = desk;

  useEffect(() => {
    void outbox
      .start()
      .catch(notifyError)
      .then(() => setRead(true));
    return outbox.stop;
  }, [outbox]);
  useWindowEvent('online', () => void outbox.wake());
  // Nothing would be lost, but the students would wait until the teacher's next visit.
  useWindowEvent('beforeunload', (event) => {
    const isSending = outbox.items().some(({ status }) => status !== 'refused');
    if (isSending || desk.storing.size > 0) event.preventDefault();
  });

  // Before the outbox is read, the queue would offer answers that are marked already.
  return <DeskContext value={desk}>{isRead && children}</DeskContext>;
}

/** It draws again only for the writes that are wanted. */
export function usePendingWrites(isWanted: (write: PendingWrite) => boolean = () => true) {
  const { outbox } = useDesk();
  const wantedOf = useShallow((writes: readonly PendingWrite[]) => writes.filter(isWanted));
  return useSyncExternalStore(outbox.subscribe, () => wantedOf(outbox.items()));
}

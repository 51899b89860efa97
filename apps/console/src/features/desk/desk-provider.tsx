import { useWindowEvent } from '@mantine/hooks';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { useServices, useTeacher } from '../../platform';
import { notifyError } from '../../ui';
import { openDesk, type Desk } from './desk';

const DeskContext = createContext<Desk | null>(null);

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
    if (outbox.items().some(({ status }) => status !== 'refused')) event.preventDefault();
  });

  // Before the outbox is read, the queue would offer answers that are marked already.
  return <DeskContext value={desk}>{isRead && children}</DeskContext>;
}

export function useDesk(): Desk {
  const desk = use(DeskContext);
  if (!desk) throw new Error('No teacher is signed in.');
  return desk;
}

export function usePendingWrites() {
  const { outbox } = useDesk();
  return useSyncExternalStore(outbox.subscribe, outbox.items);
}

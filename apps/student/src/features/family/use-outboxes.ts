import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { stayInSync } from '../../offline';
import { useAccountKeeper } from '../accounts/account-provider';
import { stayAhead } from '../offline/stay-ahead';

/** Sends every child's work, whoever is studying. Gives the ids of those whose outbox has been read. */
export function useOutboxes(): string[] {
  const keeper = useAccountKeeper();
  const [openIds, setOpenIds] = useState<string[] | Error>([]);
  const students = useStore(
    keeper.state,
    useShallow(({ account }) => account?.users.map(({ id }) => keeper.studentOf(id)) ?? []),
  );

  useEffect(() => {
    Promise.all(students.map(({ outbox }) => outbox.start())).then(
      () => setOpenIds(students.map(({ id }) => id)),
      (cause: unknown) => setOpenIds(new Error('The outbox could not be read.', { cause })),
    );
    return () => students.forEach(({ outbox }) => outbox.stop());
  }, [students]);

  // A socket hears only of the children that the account had when it connected.
  useEffect(() => stayInSync(keeper.client, students, keeper.refresh), [students, keeper]);
  useEffect(() => stayAhead(students), [students]);

  if (openIds instanceof Error) throw openIds;
  return openIds;
}

import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { stayInSync, StudentContext } from '../../offline';
import { Screen, ScreenStack } from '../../ui';
import { useAccount, useAccountKeeper, UserContext } from '../accounts/account-provider';
import { StudentMedia } from '../media';
import { Invigilator } from '../work/sitting/invigilator';

function StudentScreens({ studentId }: { studentId: string }) {
  const keeper = useAccountKeeper();
  const student = keeper.studentOf(studentId);
  const [outbox, setOutbox] = useState<'opening' | 'open' | Error>('opening');

  useEffect(() => {
    student.outbox.start().then(
      () => setOutbox('open'),
      (cause: unknown) => setOutbox(new Error('The outbox could not be read.', { cause })),
    );
    return student.outbox.stop;
  }, [student]);

  useEffect(() => stayInSync(student, keeper.refresh), [student, keeper]);

  if (outbox instanceof Error) throw outbox;
  // Until unsent work is known, a screen could offer a test that has already been sat.
  if (outbox === 'opening') return <Screen />;

  return (
    <StudentContext value={student}>
      <QueryClientProvider client={student.cache.queries}>
        <StudentMedia>
          <ScreenStack />
          <Invigilator />
        </StudentMedia>
      </QueryClientProvider>
    </StudentContext>
  );
}

/** Everything behind signing in. */
export function StudentLayout() {
  const { isRestored, account } = useAccount();
  const user = account?.users[0];
  if (!isRestored) return <Screen />;
  if (!user) return <Redirect href="/welcome" />;

  return (
    <UserContext value={user}>
      <StudentScreens key={user.id} studentId={user.id} />
    </UserContext>
  );
}

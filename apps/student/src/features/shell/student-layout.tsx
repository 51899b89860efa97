import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { StudentContext } from '../../offline';
import { Screen, ScreenStack } from '../../ui';
import { useAccount, useAccountKeeper, useUser } from '../accounts/account-provider';
import { Arrival } from '../family/destination';
import { FamilyGate } from '../family/family-gate';
import { useOutboxes } from '../family/use-outboxes';
import { StudentMedia } from '../media';
import { Invigilator } from '../work/sitting/invigilator';

function StudentScreens({ openIds }: { openIds: string[] }) {
  const student = useAccountKeeper().studentOf(useUser().id);
  // Until unsent work is known, a screen could offer a test that has already been sat.
  if (!openIds.includes(student.id)) return <Screen />;

  return (
    <StudentContext value={student}>
      <QueryClientProvider client={student.cache.queries}>
        <StudentMedia>
          <ScreenStack />
          <Invigilator />
          <Arrival />
        </StudentMedia>
      </QueryClientProvider>
    </StudentContext>
  );
}

function FamilyScreens() {
  const openIds = useOutboxes();
  return (
    <FamilyGate>
      <StudentScreens openIds={openIds} />
    </FamilyGate>
  );
}

/** Everything behind signing in. */
export function StudentLayout() {
  const { isRestored, account } = useAccount();
  if (!isRestored) return <Screen />;
  return account ? <FamilyScreens /> : <Redirect href="/welcome" />;
}

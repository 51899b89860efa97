import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { activeUser, type User } from '../accounts/account-keeper';
import { useAccount, UserContext } from '../accounts/account-provider';
import { ChooserScreen } from './chooser-screen';
import { useDeparture } from './destination';
import { PinScreen } from './pin-screen';

/** Long enough for a phone call, after which the phone may be in someone else's hands. */
const AWAY_MS = 15 * 60_000;

function PinGate({ user, children }: { user: User; children: ReactNode }) {
  const hasPin = Boolean(user.pinHash);
  const [isLocked, setLocked] = useState(hasPin);
  // Once a forgotten PIN is removed, choosing a new one must not bring the lock back.
  if (isLocked && !hasPin) setLocked(false);

  useEffect(() => {
    let leftAt = Infinity;
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active' && Date.now() - leftAt > AWAY_MS) setLocked(hasPin);
      leftAt = state === 'active' ? Infinity : Math.min(leftAt, Date.now());
    });
    return () => watch.remove();
  }, [hasPin]);

  return isLocked ? <PinScreen user={user} onUnlock={() => setLocked(false)} /> : children;
}

/** Shows its children to the child who is studying. Someone studying alone passes straight through. */
export function FamilyGate({ children }: { children: ReactNode }) {
  const user = activeUser(useAccount());
  useDeparture();
  if (!user) return <ChooserScreen />;

  return (
    <UserContext key={user.id} value={user}>
      <PinGate user={user}>{children}</PinGate>
    </UserContext>
  );
}

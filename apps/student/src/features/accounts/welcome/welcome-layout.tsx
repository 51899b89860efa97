import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { onChanceToSync } from '../../../device/network';
import { Screen, ScreenStack } from '../../../ui';
import { useAccount, useAccountKeeper } from '../account-provider';

export function WelcomeLayout() {
  const { isRestored, account, ending } = useAccount();
  const { repeatSignOut } = useAccountKeeper();

  // Until the server hears of a sign-out, it goes on notifying this device.
  useEffect(() => {
    if (ending === 'unconfirmed') return onChanceToSync(() => void repeatSignOut());
  }, [ending, repeatSignOut]);

  if (!isRestored) return <Screen />;
  return account?.users[0] ? <Redirect href="/" /> : <ScreenStack />;
}

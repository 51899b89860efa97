import { Redirect } from 'expo-router';
import { Screen, ScreenStack } from '../../../ui';
import { useAccount } from '../account-provider';

export function WelcomeLayout() {
  const { isRestored, account } = useAccount();
  if (!isRestored) return <Screen />;
  return account?.users[0] ? <Redirect href="/" /> : <ScreenStack />;
}

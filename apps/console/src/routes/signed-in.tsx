import { useQuery } from '@tanstack/react-query';
import { SignInPage } from '../features/accounts/sign-in-page';
import { TeacherContext, useClient, useSession } from '../platform';
import { Loaded } from '../ui';
import { Shell } from './shell';
import { WorkplaceProvider } from './workplace-provider';

/** Signing in happens in place, so a link or an ended session leads back to the same page. */
export function SignedIn() {
  const { session } = useClient();
  const account = useSession((state) => state.account);
  const resumed = useQuery({
    queryKey: ['session'],
    queryFn: async () => Boolean(await session.accessToken()),
    enabled: account === undefined,
  });

  if (account === undefined) return <Loaded query={resumed}>{() => null}</Loaded>;
  const user = account?.users[0];
  if (!account || !user) return <SignInPage />;

  return (
    <TeacherContext key={user.id} value={{ ...user, email: account.email }}>
      <WorkplaceProvider>
        <Shell />
      </WorkplaceProvider>
    </TeacherContext>
  );
}

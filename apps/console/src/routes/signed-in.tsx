import { modals } from '@mantine/modals';
import { notifications } from '@mantine/notifications';
import { useQuery } from '@tanstack/react-query';
import { lazy, Suspense, useEffect } from 'react';
import { setLanguage } from '../i18n';
import {
  InstituteContext,
  TeacherContext,
  useClient,
  useLiveChanges,
  useLook,
  useQueries,
  useSession,
  WorkplaceContext,
  type Teacher,
} from '../platform';
import { Loaded, LoadingState } from '../ui';

const Shell = lazy(async () => ({ default: (await import('./shell')).Shell }));
const SignInPage = lazy(async () => ({
  default: (await import('../features/accounts/sign-in-page')).SignInPage,
}));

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
  if (!account || !user)
    return (
      <Suspense>
        <SignInPage />
      </Suspense>
    );
  return <Workplace key={user.id} teacher={{ ...user, email: account.email }} />;
}

/** They may name a student, and so mustn't outlast the session. */
function clearOverlays() {
  notifications.clean();
  modals.closeAll();
}

function Workplace({ teacher }: { teacher: Teacher }) {
  const query = useQuery(useQueries().institute.workplace.queryOptions());
  const { name, brand } = query.data?.institute ?? {};
  useLiveChanges();

  useEffect(() => void setLanguage(teacher.language), [teacher.language]);
  useEffect(() => {
    if (brand) useLook.setState({ name, brand });
  }, [name, brand]);
  useEffect(() => clearOverlays, []);

  return (
    <Loaded query={query}>
      {(workplace) => (
        <TeacherContext key={teacher.id} value={teacher}>
          <InstituteContext value={workplace.institute}>
            <WorkplaceContext value={workplace}>
              <Suspense fallback={<LoadingState />}>
                <Shell />
              </Suspense>
            </WorkplaceContext>
          </InstituteContext>
        </TeacherContext>
      )}
    </Loaded>
  );
}

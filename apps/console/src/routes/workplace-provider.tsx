import { modals } from '@mantine/modals';
import { notifications } from '@mantine/notifications';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { setLanguage } from '../i18n';
import {
  InstituteContext,
  useLiveChanges,
  useLook,
  useQueries,
  useTeacher,
  WorkplaceContext,
} from '../platform';
import { Loaded } from '../ui';

/** They may name a student, and so mustn't outlast the session. */
function clearOverlays() {
  notifications.clean();
  modals.closeAll();
}

/** The institute has a context of its own, so that a changed count doesn't redraw every page. */
export function WorkplaceProvider({ children }: { children: ReactNode }) {
  const { language } = useTeacher();
  const query = useQuery(useQueries().institute.workplace.queryOptions());
  const { name, brand } = query.data?.institute ?? {};
  useLiveChanges();

  useEffect(() => void setLanguage(language), [language]);
  useEffect(() => {
    if (brand) useLook.setState({ name, brand });
  }, [name, brand]);
  useEffect(() => clearOverlays, []);

  return (
    <Loaded query={query}>
      {(workplace) => (
        <WorkplaceContext value={workplace}>
          <InstituteContext value={workplace.institute}>{children}</InstituteContext>
        </WorkplaceContext>
      )}
    </Loaded>
  );
}

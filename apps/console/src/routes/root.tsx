import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { Outlet, ScrollRestoration } from 'react-router';

export function Root() {
  return (
    <ModalsProvider>
      <Outlet />
      <Notifications position="bottom-center" pauseResetOnHover="notification" />
      <ScrollRestoration />
    </ModalsProvider>
  );
}

import { notificationSchema } from '@icc/api';
import { parse } from '@icc/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSettings } from '../../settings';
import { useAccountKeeper } from '../accounts/account-provider';
import { openAs } from '../family/destination';
import { renewToken } from './device-push';
import { NOTIFICATION_ROUTES } from './routes';
import { useLink } from './use-notifications';

const ignore = () => undefined;

/** A kind that is newer than this app simply opens the app. */
function open(data: unknown) {
  const tapped = parse(notificationSchema, data);
  if (!tapped.ok) return;
  openAs(tapped.value.studentId, NOTIFICATION_ROUTES[tapped.value.kind](tapped.value));
}

/** Follows taps, and keeps the server told where this device's notifications go. */
export function NotificationLink() {
  const { notifications } = useSettings();
  const { state } = useAccountKeeper();
  const link = useLink();

  useEffect(() => notifications?.onTap(open), [notifications]);

  useEffect(
    () =>
      state.subscribe(({ account }, before) => {
        if (before.account && !account) notifications?.release().catch(ignore);
      }),
    [state, notifications],
  );

  useEffect(() => {
    if (!link) return;
    const renew = () => void renewToken(link).catch(ignore);
    renew();
    // Permission can be given in the system's settings, and the first try may have been offline.
    const foreground = AppState.addEventListener('change', (now) => now === 'active' && renew());
    return () => foreground.remove();
  }, [link]);

  return null;
}

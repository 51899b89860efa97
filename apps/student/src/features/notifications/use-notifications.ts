import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { usePreferences } from '../../device/preferences';
import { useSettings } from '../../settings';
import { showToast } from '../../ui';
import { useFailureMessage } from '../../ui/form';
import { useAccountKeeper } from '../accounts/account-provider';
import { chooseNotifications, usePushState, type Link } from './device-push';

/** Null with no provider, or nobody signed in. */
export function useLink(): Link | null {
  const { notifications: device } = useSettings();
  const { client, state } = useAccountKeeper();
  const accountId = useStore(state, ({ account }) => account?.id);
  return useMemo(
    () => (device && accountId ? { device, client, accountId } : null),
    [device, client, accountId],
  );
}

/** The signed-in account's choice on this device, which covers all of its students. */
export function useNotifications() {
  const link = useLink();
  const { permission, isServerReady } = usePushState();
  const choice = usePreferences(({ notifying }) => (link ? notifying[link.accountId] : false));
  const describe = useFailureMessage();
  const change = useMutation({
    mutationFn: async (isOn: boolean) => link && chooseNotifications(link, isOn),
    onError: (error) => showToast(describe(error), 'wrong'),
  });
  const isAvailable = link !== null && isServerReady;
  const isOn = isAvailable && permission === 'granted' && choice !== false;

  return {
    isAvailable,
    isBlocked: permission === 'blocked',
    isUnasked: isAvailable && permission === 'undecided' && choice === undefined,
    isOn: change.isPending ? change.variables : isOn,
    choose: (wanted: boolean) => change.mutate(wanted),
  };
}

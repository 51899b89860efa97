import type { Client } from '@icc/api';
import { oneAtATime } from '@icc/outbox';
import type { NotificationPermission, Notifications } from '@icc/ports';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { setPreferences, usePreferences } from '../../device/preferences';

export interface Link {
  device: Notifications;
  client: Client;
  accountId: string;
}

interface PushState {
  /** Null until the device has been asked. */
  permission: NotificationPermission | null;
  isServerReady: boolean;
}

export const usePushState = create<PushState>(() => ({ permission: null, isServerReady: true }));

/** Closing the system's question foregrounds the app, whose renewal must not undo the answer. */
const inTurn = oneAtATime();

async function tellServer({ device, client }: Link, isOn: boolean) {
  const permission = await device.permission();
  usePushState.setState({ permission });
  if (permission !== 'granted') return;

  const input = { token: await device.token(), platform: Platform.OS, isOn };
  const { isAvailable } = await client.api.notifications.setPushToken(input);
  usePushState.setState({ isServerReady: isAvailable });
}

/** It reports "off" too, which takes the token from an account that signed out while offline. */
export const renewToken = (link: Link) =>
  inTurn(() => tellServer(link, usePreferences.getState().notifying[link.accountId] ?? true));

/** The choice is kept only once the server has it, so the switch never shows a false "off". */
export const chooseNotifications = (link: Link, isOn: boolean) =>
  inTurn(async () => {
    if (isOn) await link.device.askPermission();
    await tellServer(link, isOn);
    const { notifying } = usePreferences.getState();
    setPreferences({ notifying: { ...notifying, [link.accountId]: isOn } });
  });

import type { Notifications } from '@icc/ports';
import { feed } from './feed';

const PERMISSIONS = { granted: 'granted', default: 'undecided', denied: 'blocked' } as const;

const listeners = new Set<(data: unknown) => void>();

const inBrowser: Notifications = {
  permission: () => Promise.resolve(PERMISSIONS[Notification.permission]),
  askPermission: async () => void (await Notification.requestPermission()),

  onTap(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  ...feed(({ title, body, data }) => {
    const shown = new Notification(title, { body });
    shown.addEventListener('click', () => {
      window.focus();
      shown.close();
      listeners.forEach((listener) => listener(data));
    });
  }),
};

/** The feed, shown as the browser's own notifications. */
export const localNotifications = 'Notification' in globalThis ? inBrowser : undefined;

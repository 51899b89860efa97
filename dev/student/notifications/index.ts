import { expoNotifications } from '@icc/expo-notifications';
import type { Notifications } from '@icc/ports';
import { scheduleNotificationAsync } from 'expo-notifications';
import { feed } from './feed';

const phone = expoNotifications('unused');

/** The phone's own permission and taps, with the feed shown as local notifications. */
export const localNotifications: Notifications | undefined = phone && {
  ...phone,
  ...feed(({ title, body, data }) => {
    void scheduleNotificationAsync({ content: { title, body, data }, trigger: null });
  }),
};

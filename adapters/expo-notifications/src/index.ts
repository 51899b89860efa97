import type { Notifications } from '@icc/ports';
import * as Expo from 'expo-notifications';

/** Android drops a push for a channel that doesn't exist, and asks no permission without one. */
const openChannel = () =>
  Expo.setNotificationChannelAsync('default', {
    name: 'Notifications',
    importance: Expo.AndroidImportance.HIGH,
  });

/** `projectId` is the app's project at expo.dev, which holds its Apple and Google keys. */
export function expoNotifications(projectId: string | undefined): Notifications | undefined {
  if (!projectId) return undefined;

  const whileOpen = {
    shouldShowBanner: true,
    shouldShowList: true,
    // A sound would end up in a recitation that is being recorded.
    shouldPlaySound: false,
    shouldSetBadge: false,
  };
  Expo.setNotificationHandler({ handleNotification: () => Promise.resolve(whileOpen) });

  return {
    async permission() {
      const { granted, canAskAgain } = await Expo.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undecided' : 'blocked';
    },

    async askPermission() {
      await openChannel();
      await Expo.requestPermissionsAsync();
    },

    async token() {
      await openChannel();
      return (await Expo.getExpoPushTokenAsync({ projectId })).data;
    },

    async release() {
      await Expo.dismissAllNotificationsAsync();
      await Expo.unregisterForNotificationsAsync();
    },

    onTap(listener) {
      function take(response: Expo.NotificationResponse | null) {
        if (!response) return;
        Expo.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      const subscription = Expo.addNotificationResponseReceivedListener(take);
      take(Expo.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}

/** Expo's push service doesn't reach browsers. */
export const expoNotifications = () => undefined;

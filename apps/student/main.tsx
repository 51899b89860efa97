import { sentryReporter } from '@icc/sentry/app';
import { expoNotifications } from '@icc/expo-notifications';
import { installApp } from './src/device/installation';
import { startApp } from './src/start';

// The web build is served by the server itself. A phone has to be told where that is.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? globalThis.location?.origin;
if (!serverUrl)
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to the server's address, and build again.");

startApp({
  serverUrl,
  consoleOrigin: serverUrl,
  notifications: expoNotifications(process.env.EXPO_PUBLIC_PROJECT_ID),
  loadLiveRooms: async () => (await import('@icc/janus/provider')).janusProvider,
  reportCrash: sentryReporter('student'),
});

// A browser that refuses this still runs the app while it has a network.
installApp().catch(() => undefined);

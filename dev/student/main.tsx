import '@expo/metro-runtime';
import { startApp } from '../../apps/student/src/start';
import { localNotifications } from './notifications';

startApp({
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin,
  consoleOrigin: process.env.EXPO_PUBLIC_CONSOLE_ORIGIN ?? location.origin,
  loadLiveRooms: async () => (await import('./live-rooms')).provider,
  notifications: localNotifications,
});

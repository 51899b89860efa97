import '@expo/metro-runtime';
import { startApp } from '../../apps/student/src/start';

startApp({
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:4000',
  consoleOrigin: process.env.EXPO_PUBLIC_CONSOLE_ORIGIN ?? 'http://localhost:5173',
});
